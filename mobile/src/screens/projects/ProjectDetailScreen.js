import { listShownCostKinds } from "@townkeep/domain/orderCost.js";

import Columns from "../../components/layout/Columns";
import LoadingScreen from "../../components/layout/LoadingScreen";
import Screen from "../../components/layout/Screen";
import { ArchivedTag } from "../../components/records/AssetCard";
import RecordHeading from "../../components/records/RecordHeading";
import Button from "../../components/ui/Button";
import EmptyCard from "../../components/ui/EmptyCard";
import FigureHero from "../../components/ui/FigureHero";
import ProgressBar from "../../components/ui/ProgressBar";
import Stack from "../../components/ui/Stack";
import Typography from "../../components/ui/Typography";
import WorkOrderList from "../../components/workOrders/WorkOrderList";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useOrderSort } from "../../hooks/workOrders/useOrderSort";
import { useWorkOrderList } from "../../hooks/workOrders/useWorkOrders";
import { getProjectProgress } from "../../utils/finance/projectProgress";
import { joinFacts } from "../../utils/text";

function ProjectOverview({ project, onOpenClaim }) {
  const { formatMoney } = useFormat();
  const progress = getProjectProgress(project);
  const main = (
    <RecordHeading
      icon="folder-outline"
      title={project.name}
      subtitle={joinFacts(project.reference, project.location)}
      tags={project.archived && <ArchivedTag />}
    >
      {project.description ? (
        <Typography color="textSecondary" selectable>
          {project.description}
        </Typography>
      ) : null}
      <Stack gap="xs">
        <Typography variant="label">{progress.label}</Typography>
        <ProgressBar {...progress} label="Progress" />
      </Stack>
    </RecordHeading>
  );
  const side = (
    <>
      <FigureHero
        isCompact
        label="Total cost"
        value={formatMoney(project.costTotal)}
        parts={listShownCostKinds([project]).map(({ field, label }) => ({
          label,
          value: formatMoney(project[field]),
        }))}
      />
      <Button
        label="Prepare a claim"
        icon="document-text-outline"
        variant="tinted"
        onPress={onOpenClaim}
      />
    </>
  );
  return (
    <Stack gap="lg">
      <Columns main={main} side={side} />
      <Typography variant="heading" level={2}>
        Work orders
      </Typography>
    </Stack>
  );
}

export default function ProjectDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useApiQuery("getProject", id);
  const sort = useOrderSort();
  const list = useWorkOrderList({ projectId: id, sort: sort.name });
  const project = query.data;
  if (!project) return <LoadingScreen title="Project" query={query} />;

  const editAction = {
    label: "Edit",
    icon: "pencil",
    onPress: () => navigation.navigate("EditProject", { id }),
  };
  const addAction = !project.archived && {
    label: "New work order",
    onPress: () => navigation.navigate("NewWorkOrder", { projectId: id }),
  };
  const empty = (
    <EmptyCard
      icon="construct-outline"
      title="No work orders yet"
      message="Add a new one here, or tick existing ones in the work order list, press Edit and choose this project."
    />
  );
  return (
    <Screen title="Project" actions={[editAction]} primaryAction={addAction}>
      <WorkOrderList
        list={list}
        sort={sort}
        header={
          <ProjectOverview
            project={project}
            onOpenClaim={() => navigation.navigate("Claim", { id })}
          />
        }
        empty={empty}
      />
    </Screen>
  );
}
