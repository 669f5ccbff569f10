import path from "node:path";

import express from "express";
import pickBy from "lodash/pickBy.js";
import { z } from "zod/v3";

import { OperatorError } from "./utils/OperatorError.js";

const LOG_LEVELS = ["info", "warn", "error", "silent"];
const SIGN_UP_MODES = ["invite-only", "open"];
const MAILBOX_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;

function buildIntegerSchema(min, max) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number({ errorMap: () => ({ message }) })
    .int()
    .min(min)
    .max(max);
}

function buildEnumSchema(values) {
  return z.enum(values, { message: `must be one of: ${values.join(", ")}` });
}

function isHttpOrigin(text) {
  const url = URL.parse(text);
  return /^https?:$/.test(url?.protocol) && url.href === `${url.origin}/`;
}

function isSmtpUrl(text) {
  const url = URL.parse(text);
  return /^smtps?:$/.test(url?.protocol) && url.hostname !== "";
}

// Express reads every string as a list of addresses, so "1" would mean the address 0.0.0.1.
function parseTrustProxy(text) {
  // Express's own `true` believes the first forwarded address, which the client can invent.
  if (text === "true") return 1;
  return /^(false|0|[1-9]\d*)$/.test(text) ? JSON.parse(text) : text;
}

function isValidTrustProxy(value) {
  try {
    express().set("trust proxy", value);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z
  .object({
    PORT: buildIntegerSchema(0, 65_535).default(4000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default("data"),
    PUBLIC_URL: z
      .string()
      .refine(
        isHttpOrigin,
        "must be an http(s) URL without a path, such as https://works.example.org",
      )
      .transform((text) => new URL(text).origin)
      .optional(),
    SMTP_URL: z
      .string()
      .refine(
        isSmtpUrl,
        "must be a URL such as smtps://user:password@mail.example.org, with special characters percent-encoded",
      )
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(
        MAILBOX_PATTERN,
        "must be one address, such as Townkeep <works@example.org>",
      )
      .optional(),
    SIGN_UP: buildEnumSchema(SIGN_UP_MODES).default("invite-only"),
    TRUST_PROXY: z
      .string()
      .transform(parseTrustProxy)
      .refine(
        isValidTrustProxy,
        "must be loopback, a number of proxies, or a comma-separated list of addresses and subnets",
      )
      .default("loopback"),
    LOG_LEVEL: buildEnumSchema(LOG_LEVELS).default("info"),
    BACKUP_DIR: z.string().default("backups"),
    BACKUP_TIME: z
      .string()
      .regex(
        /^(([01]\d|2[0-3]):[0-5]\d|off)$/,
        "must be a 24-hour time, such as 02:30, or off",
      )
      .default("02:30")
      .transform((text) => (text === "off" ? null : text)),
    BACKUP_RETENTION_COUNT: buildIntegerSchema(1, 3650).default(14),
    GOOGLE_MAPS_BROWSER_KEY: z.string().optional(),
    GOOGLE_MAPS_MAP_ID: z.string().optional(),
  })
  .refine(
    (variables) =>
      !variables.GOOGLE_MAPS_BROWSER_KEY || variables.GOOGLE_MAPS_MAP_ID,
    {
      path: ["GOOGLE_MAPS_MAP_ID"],
      message:
        "must be set with GOOGLE_MAPS_BROWSER_KEY, because Google draws no pins without it",
    },
  );

/** Validates environment variables (see .env.example). An empty variable counts as unset. */
export function readSettings(environment) {
  const { data: variables, error } = environmentSchema.safeParse(
    pickBy(environment, (value) => value !== ""),
  );
  if (error) {
    // Values are not quoted, because SMTP_URL holds a password.
    throw new OperatorError(
      error.issues
        .map((issue) => `Invalid setting: ${issue.path[0]} ${issue.message}`)
        .join("\n"),
    );
  }

  const publicUrl =
    variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`;
  return {
    port: variables.PORT,
    host: variables.HOST,
    dataDirectory: path.resolve(variables.DATA_DIR),
    publicUrl,
    smtpUrl: variables.SMTP_URL,
    mailFrom:
      variables.MAIL_FROM ??
      `Townkeep <townkeep@${new URL(publicUrl).hostname}>`,
    signUp: variables.SIGN_UP,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    backupsDirectory: path.resolve(variables.BACKUP_DIR),
    backupTime: variables.BACKUP_TIME,
    backupRetentionCount: variables.BACKUP_RETENTION_COUNT,
    googleMapsBrowserKey: variables.GOOGLE_MAPS_BROWSER_KEY,
    googleMapsMapId: variables.GOOGLE_MAPS_MAP_ID,
  };
}
