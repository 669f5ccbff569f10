import { useRef } from "react";
import { ROLE_LABELS } from "@townkeep/domain/enums.js";
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  canSignOutMember,
  getEditableMemberFields,
} from "@townkeep/domain/permissions.js";
import { patchMemberSchema } from "@townkeep/domain/schemas/members.js";
import pick from "lodash/pick";
import { useWatch } from "react-hook-form";

import SignOutEverywhereRow from "../../components/account/SignOutEverywhereRow";
import CheckboxField from "../../components/form/CheckboxField";
import FieldRow from "../../components/form/FieldRow";
import PickerField from "../../components/form/PickerField";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import {
  EMPTY_MEMBER_DETAILS,
  MemberDetailFields,
} from "../../components/projects/ClaimDetailFields";
import DeactivationNotice from "../../components/records/DeactivationNotice";
import InviteStatusBanner from "../../components/records/InviteStatusBanner";
import RateField from "../../components/records/RateField";
import Button from "../../components/ui/Button";
import { useMemberAssignments } from "../../hooks/useMemberAssignments";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { usePermission, useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";
import { describeAssignments, toOptions } from "../../utils/text";

const ROLE_OPTIONS = toOptions(ROLE_LABELS);
const EMPTY_MEMBER = {
  name: "",
  email: "",
  phone: "",
  role: "field",
  hourlyRate: 0,
  active: true,
  ...EMPTY_MEMBER_DETAILS,
};

const ROLE_HINTS = {
  field: "Sees and logs only the work orders assigned to them.",
  supervisor:
    "Runs the inbox, work orders, equipment and reports. Cannot set staff rates or make invoices.",
  admin: "Can do everything, including rates, invites and invoices.",
};

function describeDeactivation({ workOrders, schedules }) {
  const effect =
    "They are signed out, and cannot be assigned. Their past work is kept, and you can activate them again.";
  if (workOrders.length + schedules.length === 0) return effect;
  const assignments = describeAssignments({
    workOrderCount: workOrders.length,
    scheduleCount: schedules.length,
  });
  return `${effect} They are still on ${assignments}, which you can reassign at the foot of this form.`;
}

function MemberForm({ title, member, onDone }) {
  const runtime = useRuntime();
  const { api, feedback } = runtime;
  const actor = useSession().member;
  const canInvite = usePermission("administerStaff") && !member?.hasLogin;
  const editableFields = getEditableMemberFields(actor, member ?? EMPTY_MEMBER);
  const canSignOut =
    member?.hasLogin && member.active && canSignOutMember(actor, member);
  const assignments = useMemberAssignments(member?.id);
  const shouldInviteRef = useRef(false);

  function confirmSave(values) {
    if (shouldInviteRef.current && !values.email)
      throw createFieldError(
        "email",
        "Enter the address to send the invite to.",
      );
    if (!member?.active || values.active) return true;
    return feedback.confirm({
      title: `Deactivate ${member.name}?`,
      message: describeDeactivation(assignments),
      confirmLabel: "Deactivate",
      isDestructive: true,
    });
  }

  async function sendInvite({ id, name, email }) {
    try {
      await api.inviteMember(id);
      feedback.showToast(`An invite is on its way to ${email}.`);
    } catch (error) {
      feedback.showToast(
        `${name} was saved, but not invited. ${error.message}`,
        { isPersistent: true },
      );
    }
  }

  const form = useRecordForm({
    schema: patchMemberSchema,
    record: member,
    defaultValues: {
      ...EMPTY_MEMBER,
      ...pick(member, Object.keys(EMPTY_MEMBER)),
      priceEarlierWork: member?.hourlyRate === 0,
    },
    confirmSave,
    create: api.createMember,
    patch: api.patchMember,
    async onSaved(savedMember) {
      if (shouldInviteRef.current) await sendInvite(savedMember);
      if (savedMember.id === actor.id) synchronize(runtime);
      onDone();
    },
  });
  const { control } = form;
  const [role, isActive] = useWatch({ control, name: ["role", "active"] });

  async function handleInvite() {
    if (form.hasSaved() || shouldInviteRef.current) return;
    shouldInviteRef.current = true;
    await form.submit();
    shouldInviteRef.current = false;
  }

  const inviteButton = canInvite && isActive && (
    <Button
      label={member?.invitedAt ? "Invite again" : "Invite"}
      icon="paper-plane-outline"
      variant="tinted"
      onPress={handleInvite}
    />
  );
  return (
    <FormScreen title={title} form={form} secondaryButton={inviteButton}>
      {member && <InviteStatusBanner member={member} />}
      {member && !member.active && (
        <DeactivationNotice member={member} assignments={assignments} />
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        icon="person-outline"
      />
      <FieldRow>
        <TextField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          readOnly={member?.hasLogin || !editableFields.includes("email")}
          hint={
            member?.hasLogin
              ? "Used to sign in. Its owner can change it under Settings."
              : "Needed only to invite them."
          }
        />
        <TextField control={control} name="phone" label="Phone" kind="phone" />
      </FieldRow>
      <PickerField
        control={control}
        name="role"
        label="Role"
        icon="shield-outline"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
        isDisabled={!editableFields.includes("role")}
      />
      <RateField
        control={control}
        record={member}
        isReadOnly={!editableFields.includes("hourlyRate")}
      />
      <CheckboxField
        control={control}
        name="active"
        label="Active"
        hint="Can be assigned work, and sign in once invited"
        isDisabled={!editableFields.includes("active")}
      />
      <MemberDetailFields
        control={control}
        member={member}
        editableFields={editableFields}
      />
      {canSignOut && <SignOutEverywhereRow member={member} />}
      {member?.active && !isActive && (
        <DeactivationNotice member={member} assignments={assignments} />
      )}
    </FormScreen>
  );
}

export default function MemberEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit staff member" : "Add staff member";

  function handleDone() {
    if (route.params?.origin === "claim") navigation.goBack();
    else navigation.popTo("Staff", undefined, { merge: true });
  }

  return (
    <RecordLoader methodName="getMember" id={id} title={title}>
      {(member) => (
        <MemberForm title={title} member={member} onDone={handleDone} />
      )}
    </RecordLoader>
  );
}
