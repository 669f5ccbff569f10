import { Router } from "express";

export function createExportsRouter() {
  return Router();
}
