import { Router } from "express";

export function createReportsRouter() {
  return Router();
}

export function createReportCsvRouter() {
  return Router();
}
