import { Router } from "express";

export function createImportsRouter() {
  return Router();
}
