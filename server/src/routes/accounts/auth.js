import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import {
  changeEmailSchema,
  changePasswordSchema,
  forgotPasswordSchema,
  loginSchema,
  mailedCodeSchema,
  registerSchema,
  resetPasswordSchema,
} from "@townkeep/domain/schemas/accounts.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { isLocalRequest } from "../../middleware/clientAddress.js";
import {
  limitEmailChanges,
  limitFailedPasswordChanges,
  limitFailedSignIns,
  limitResetMails,
  limitSignUps,
} from "../../middleware/rateLimits.js";
import { requireMembership, requireSession } from "../../middleware/session.js";
import {
  registerAccount,
  replacePassword,
  requestPasswordReset,
  resetPassword,
  signInVerifiedAccount,
} from "../../operations/accounts/accounts.js";
import {
  confirmEmailChange,
  requestEmailChange,
  requireEmailChange,
} from "../../operations/accounts/emailChanges.js";
import { assertMailAvailable } from "../../operations/mail.js";
import { requireCodeSubjectId } from "../../operations/accounts/oneTimeCodes.js";
import {
  findAccount,
  findAccountByEmail,
} from "../../queries/accounts/accounts.js";
import { deleteSession } from "../../queries/accounts/sessions.js";
import { hashPassword, verifyPassword } from "../../utils/passwords.js";

export function createAuthRouter(context) {
  const { db, log, settings, runTransaction } = context;
  const router = Router();
  const limitPasswordChecks = limitFailedPasswordChanges();

  function requireMail(req, res, next) {
    assertMailAvailable(context);
    next();
  }

  async function assertCurrentPassword(req, res, currentPassword) {
    const account = findAccount(db, req.session.accountId);
    res.locals.isWrongPassword = !(await verifyPassword(
      account,
      currentPassword,
    ));
    if (res.locals.isWrongPassword)
      throw createFieldError(
        "currentPassword",
        "That is not your current password.",
      );
  }

  router.post("/register", limitSignUps(), async (req, res) => {
    const { password, ...details } = parseInput(registerSchema, req.body);
    const passwordHash = await hashPassword(password);
    res.status(201).json(
      await runTransaction(() =>
        registerAccount(context, {
          ...details,
          passwordHash,
          isLocal: isLocalRequest(settings, req),
        }),
      ),
    );
  });

  router.post("/login", limitFailedSignIns(context), async (req, res) => {
    const { email, password } = parseInput(loginSchema, req.body);
    const account = findAccountByEmail(db, email);
    res.locals.isWrongPassword = !(await verifyPassword(account, password));
    if (res.locals.isWrongPassword) throw new ApiError("bad_credentials");
    res.json(
      await runTransaction(() => signInVerifiedAccount(context, account)),
    );
  });

  router.post("/logout", requireSession(context), async (req, res) => {
    await runTransaction(() => deleteSession(db, req.session.tokenHash));
    res.status(204).end();
  });

  router.post("/forgot", requireMail, limitResetMails(), (req, res) => {
    const { email } = parseInput(forgotPasswordSchema, req.body);
    // The write starts after the response, so that timing does not reveal whether the account exists.
    res.once("close", () =>
      runTransaction(() => requestPasswordReset(context, email)).catch(
        (error) => log.error({ err: error }, "Queueing a reset mail failed"),
      ),
    );
    res.status(202).json({});
  });

  router.post("/reset/preview", (req, res) => {
    const { code } = parseInput(mailedCodeSchema, req.body);
    const { email } = findAccount(
      db,
      requireCodeSubjectId(context, "reset", code),
    );
    res.json({ email });
  });

  router.post("/reset", async (req, res) => {
    const { code, password } = parseInput(resetPasswordSchema, req.body);
    // Checked before hashing too, so that a wrong code costs no Argon2 run.
    requireCodeSubjectId(context, "reset", code);
    const passwordHash = await hashPassword(password);
    await runTransaction(() => resetPassword(context, { code, passwordHash }));
    res.status(204).end();
  });

  router.post(
    "/password",
    requireSession(context),
    limitPasswordChecks,
    async (req, res) => {
      const { currentPassword, password } = parseInput(
        changePasswordSchema,
        req.body,
      );
      const { accountId, tokenHash } = req.session;
      await assertCurrentPassword(req, res, currentPassword);
      const passwordHash = await hashPassword(password);
      await runTransaction(() =>
        replacePassword(context, accountId, passwordHash, tokenHash),
      );
      res.status(204).end();
    },
  );

  router.post(
    "/email",
    [
      requireSession(context),
      requireMembership,
      requireMail,
      limitPasswordChecks,
      limitEmailChanges(),
    ],
    async (req, res) => {
      const { email, currentPassword } = parseInput(
        changeEmailSchema,
        req.body,
      );
      await assertCurrentPassword(req, res, currentPassword);
      const { accountId } = req.session;
      await runTransaction(() =>
        requestEmailChange(context, req.member, { accountId, email }),
      );
      res.status(202).json({});
    },
  );

  router.post("/email/preview", (req, res) => {
    const { code } = parseInput(mailedCodeSchema, req.body);
    res.json({ email: requireEmailChange(context, code).email });
  });

  router.post("/email/confirm", async (req, res) => {
    const { code } = parseInput(mailedCodeSchema, req.body);
    await runTransaction(() => confirmEmailChange(context, code));
    res.status(204).end();
  });

  return router;
}
