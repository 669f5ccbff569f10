import { Router } from "express";

export function createInvoicesRouter() {
  return Router();
}
