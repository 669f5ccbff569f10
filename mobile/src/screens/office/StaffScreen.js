import { getLabel, ROLE_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import EmptyList from "../../components/layout/EmptyList";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import AccessTag from "../../components/records/AccessTag";
import RateLabel from "../../components/records/RateLabel";
import RecordCard from "../../components/records/RecordCard";
import ChipChoice from "../../components/ui/ChipChoice";
import InitialBadge from "../../components/ui/InitialBadge";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useTransferActions } from "../../hooks/useTransferActions";
import { REFRESH_INTERVAL_MS } from "../../store/backgroundSync";
import { getDisplayName, joinFacts } from "../../utils/text";

const INVITE_POLL_INTERVAL_MS = 1000;

const ACTIVE_OPTIONS = [
  { value: undefined, label: "All" },
  { value: "true", label: "Active" },
  { value: "false", label: "Deactivated" },
];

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

export default function StaffScreen({ navigation, route }) {
  const params = route.params ?? {};
  const filters = pick(params, ["q", "active"]);
  const isFiltered = Boolean(params.q || params.active);
  const list = usePagedQuery("listMembers", filters, {
    refetchInterval: getRefetchInterval,
  });
  const { importAction, exportAction } = useTransferActions("members", filters);
  const addAction = {
    label: "Add staff member",
    onPress: () => navigation.navigate("NewMember"),
  };

  const empty = (
    <EmptyList
      isFiltered={isFiltered}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, active: undefined })
      }
      icon="people-outline"
      title="Add your first staff member"
      message="People can be assigned and logged for before they have a login."
      addAction={addAction}
      importAction={importAction}
    />
  );
  const hasOnlyFounder = !isFiltered && list.items.length === 1;
  const header = (
    <>
      <ListToolbar
        searchLabel="Search staff"
        params={params}
        onChange={navigation.setParams}
      />
      <ChipChoice
        label="Show"
        options={ACTIVE_OPTIONS}
        value={params.active}
        onChange={(active) => navigation.setParams({ active })}
      />
      {hasOnlyFounder && !list.query.isPlaceholderData && empty}
    </>
  );

  return (
    <Screen
      title="Staff"
      isTopLevel
      actions={[importAction, exportAction]}
      primaryAction={addAction}
    >
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={COLUMNS}
        CardComponent={MemberCard}
        onOpen={useOpenRecord("EditMember")}
      />
    </Screen>
  );
}
