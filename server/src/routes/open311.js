import { Router } from "express";

export function createOpen311Router() {
  return Router();
}
