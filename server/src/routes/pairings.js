import { Router } from "express";

export function createPairingsRouter() {
  return Router();
}
