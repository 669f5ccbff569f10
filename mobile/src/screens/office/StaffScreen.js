import { getLabel, ROLE_LABELS } from "@townkeep/domain/enums.js";

import ListScreen, { getListQuery } from "../../components/layout/ListScreen";
import AccessTag from "../../components/records/AccessTag";
import RateLabel from "../../components/records/RateLabel";
import RecordCard from "../../components/records/RecordCard";
import InitialBadge from "../../components/ui/InitialBadge";
import { useTransferActions } from "../../hooks/useTransferActions";
import { REFRESH_INTERVAL_MS } from "../../store/backgroundSync";
import { getDisplayName, joinFacts } from "../../utils/text";

const INVITE_POLL_INTERVAL_MS = 1000;

const ACTIVE_FILTER = {
  paramName: "active",
  label: "Show",
  options: [
    { value: undefined, label: "All" },
    { value: "true", label: "Active" },
    { value: "false", label: "Deactivated" },
  ],
};

const COLUMNS = [
  {
    title: "",
    width: 30,
    render: ({ name }) => <InitialBadge name={name} size={30} />,
  },
  { title: "Name", isPrimary: true, render: getDisplayName },
  {
    title: "Role",
    width: 96,
    render: ({ role }) => getLabel(ROLE_LABELS, role),
  },
  {
    title: "E-mail",
    flex: 1.3,
    isOptional: true,
    render: ({ email }) => email,
  },
  {
    title: "Phone",
    width: 116,
    isOptional: true,
    render: ({ phone }) => phone,
  },
  {
    title: "Rate",
    width: 104,
    render: ({ hourlyRate }) => <RateLabel hourlyRate={hourlyRate} />,
  },
  {
    title: "Access",
    width: 148,
    render: (member) => <AccessTag member={member} />,
  },
];

function MemberCard({ item: member, onPress }) {
  const tags = (
    <>
      <AccessTag member={member} />
      <RateLabel hourlyRate={member.hourlyRate} />
    </>
  );
  return (
    <RecordCard
      leading={<InitialBadge name={member.name} />}
      title={getDisplayName(member)}
      facts={joinFacts(getLabel(ROLE_LABELS, member.role), member.phone)}
      tags={tags}
      onPress={onPress}
    />
  );
}

function getRefetchInterval({ state }) {
  const isSendingInvite = state.data?.pages.some((page) =>
    page.items.some((member) => member.inviteStatus === "queued"),
  );
  return isSendingInvite ? INVITE_POLL_INTERVAL_MS : REFRESH_INTERVAL_MS;
}

export default function StaffScreen({ route }) {
  const { importAction, exportAction } = useTransferActions(
    "members",
    getListQuery(ACTIVE_FILTER, route.params),
  );
  return (
    <ListScreen
      title="Staff"
      isTopLevel
      methodName="listMembers"
      queryOptions={{ refetchInterval: getRefetchInterval }}
      addLabel="Add staff member"
      addScreenName="NewMember"
      recordScreenName="EditMember"
      filter={ACTIVE_FILTER}
      actions={[importAction, exportAction]}
      columns={COLUMNS}
      CardComponent={MemberCard}
      initialCount={1}
      emptyProps={{
        icon: "people-outline",
        title: "Add your first staff member",
        message:
          "People can be assigned and logged for before they have a login.",
        importAction,
      }}
    />
  );
}
