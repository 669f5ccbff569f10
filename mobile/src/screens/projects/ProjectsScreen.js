import ListScreen from "../../components/layout/ListScreen";
import RecordCard from "../../components/records/RecordCard";
import IconTile from "../../components/ui/IconTile";
import Typography from "../../components/ui/Typography";
import { useFormat } from "../../hooks/useFormat";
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

export default function ProjectsScreen() {
  return (
    <ListScreen
      title="Projects"
      isTopLevel
      methodName="listProjects"
      addLabel="Add project"
      addScreenName="NewProject"
      recordScreenName="ProjectDetail"
      columns={COLUMNS}
      CardComponent={ProjectCard}
      emptyProps={{
        icon: "folder-outline",
        title: "No projects yet",
        message:
          "Gather the work orders of a storm or a paving program, to see what it cost and to claim the money back.",
      }}
    />
  );
}
