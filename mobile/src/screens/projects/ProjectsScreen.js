import ArchivableListToolbar from "../../components/layout/ArchivableListToolbar";
import EmptyList from "../../components/layout/EmptyList";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import IconTile from "../../components/ui/IconTile";
import Typography from "../../components/ui/Typography";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { getProjectProgress } from "../../utils/finance/projectProgress";
import { joinFacts } from "../../utils/text";

function ProjectCost({ project }) {
  const { formatMoney } = useFormat();
  return (
    <Typography variant="strong">{formatMoney(project.costTotal)}</Typography>
  );
}

const COLUMNS = [
  { title: "Name", flex: 2, isPrimary: true, render: ({ name }) => name },
  { title: "Reference", render: ({ reference }) => reference },
  {
    title: "Progress",
    flex: 1.5,
    render: (project) => getProjectProgress(project).label,
  },
  {
    title: "Cost",
    width: 140,
    isNumeric: true,
    render: (project) => <ProjectCost project={project} />,
  },
];

function ProjectCard({ item, onPress }) {
  return (
    <RecordCard
      leading={<IconTile icon="folder-outline" size={48} />}
      title={item.name}
      facts={joinFacts(item.reference, getProjectProgress(item).label)}
      onPress={onPress}
    >
      <ProjectCost project={item} />
    </RecordCard>
  );
}

export default function ProjectsScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { q, archived } = params;
  const list = usePagedQuery("listProjects", {
    q,
    archived: archived ?? "false",
  });
  const addAction = {
    label: "Add project",
    onPress: () => navigation.navigate("NewProject"),
  };

  const header = (
    <ArchivableListToolbar
      searchLabel="Search projects"
      params={params}
      onChange={navigation.setParams}
    />
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(q || archived)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, archived: undefined })
      }
      icon="folder-outline"
      title="No projects yet"
      message="Gather the work orders of a storm or a paving program, to see what it cost and to claim the money back."
      addAction={addAction}
    />
  );
  return (
    <Screen title="Projects" isTopLevel primaryAction={addAction}>
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={COLUMNS}
        CardComponent={ProjectCard}
        onOpen={useOpenRecord("ProjectDetail")}
      />
    </Screen>
  );
}
