import { createLazyScreen } from "../../screens/createLazyScreen";

/** Screens outside an organization. Mailed links have no `sessionKind`, and open in any state. */
export const AUTH_DESTINATIONS = [
  {
    name: "SignIn",
    path: "sign-in",
    title: "Sign in",
    getComponent: () => require("../../screens/auth/SignInScreen").default,
    sessionKind: "signedOut",
  },
  {
    name: "CreateAccount",
    path: "create-account",
    title: "Create account",
    getComponent: () =>
      require("../../screens/auth/CreateAccountScreen").default,
    sessionKind: "signedOut",
  },
  {
    name: "ForgotPassword",
    path: "forgot-password",
    title: "Forgot password",
    getComponent: () =>
      require("../../screens/auth/ForgotPasswordScreen").default,
    sessionKind: "signedOut",
  },
  {
    name: "NoMembership",
    path: "welcome",
    title: "Welcome",
    getComponent: () =>
      require("../../screens/auth/NoMembershipScreen").default,
    sessionKind: "noMembership",
  },
  {
    name: "CreateOrganization",
    path: "create-organization",
    title: "Create organization",
    component: createLazyScreen("CreateOrganizationScreen"),
    sessionKind: "noMembership",
  },
  {
    name: "ResetPassword",
    path: "reset",
    title: "Choose a new password",
    getComponent: () =>
      require("../../screens/auth/ResetPasswordScreen").default,
  },
  {
    name: "ConfirmEmail",
    path: "confirm-email",
    title: "Confirm your e-mail",
    getComponent: () =>
      require("../../screens/auth/ConfirmEmailScreen").default,
  },
  {
    name: "AcceptInvite",
    path: "invite",
    title: "Join your team",
    getComponent: () =>
      require("../../screens/auth/AcceptInviteScreen").default,
  },
];
