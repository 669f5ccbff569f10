import { z } from "zod/v3";

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../limits.js";
import {
  allowBlank,
  booleanSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
} from "./fields.js";

const existingPasswordSchema = z
  .string({ message: "Enter your password." })
  .min(1, "Enter your password.")
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const newPasswordSchema = z
  .string({ message: "Choose a password." })
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const codeSchema = createRequiredTextSchema("Enter the code from your e-mail.");

/** `code` is from the link that a new server prints. */
export const registerSchema = z.object({
  code: allowBlank(codeSchema),
  name: createRequiredTextSchema("Enter your name."),
  email: emailSchema,
  password: newPasswordSchema,
});

export const loginSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  password: newPasswordSchema,
});

export const changeEmailSchema = z.object({
  email: emailSchema,
  currentPassword: existingPasswordSchema,
});

export const createInviteSchema = z.object({ memberId: idSchema });

export const mailedCodeSchema = z.object({ code: codeSchema });

export const acceptInviteSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
  leaveCurrent: booleanSchema.optional(),
});
