import AcceptInviteScreen from "../../screens/auth/AcceptInviteScreen";
import ConfirmEmailScreen from "../../screens/auth/ConfirmEmailScreen";
import CreateAccountScreen from "../../screens/auth/CreateAccountScreen";
import ForgotPasswordScreen from "../../screens/auth/ForgotPasswordScreen";
import NoMembershipScreen from "../../screens/auth/NoMembershipScreen";
import ResetPasswordScreen from "../../screens/auth/ResetPasswordScreen";
import SignInScreen from "../../screens/auth/SignInScreen";
import { createLazyScreen } from "../../screens/createLazyScreen";

/** Screens outside an organization. Mailed links have no `sessionKind`, and open in any state. */
export const AUTH_DESTINATIONS = [
  {
    name: "SignIn",
    path: "sign-in",
    title: "Sign in",
    component: SignInScreen,
    sessionKind: "signedOut",
  },
  {
    name: "CreateAccount",
    path: "create-account",
    title: "Create account",
    component: CreateAccountScreen,
    sessionKind: "signedOut",
  },
  {
    name: "ForgotPassword",
    path: "forgot-password",
    title: "Forgot password",
    component: ForgotPasswordScreen,
    sessionKind: "signedOut",
  },
  {
    name: "NoMembership",
    path: "welcome",
    title: "Welcome",
    component: NoMembershipScreen,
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
    component: ResetPasswordScreen,
  },
  {
    name: "ConfirmEmail",
    path: "confirm-email",
    title: "Confirm your e-mail",
    component: ConfirmEmailScreen,
  },
  {
    name: "AcceptInvite",
    path: "invite",
    title: "Join your team",
    component: AcceptInviteScreen,
  },
];
