import { Router } from "express";

export function createSavedReportsRouter() {
  return Router();
}
