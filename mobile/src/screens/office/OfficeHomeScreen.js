import AttentionCard from "../../components/home/AttentionCard";
import DeactivatedAssigneeBanners from "../../components/home/DeactivatedAssigneeBanners";
import InterruptedFormBanners from "../../components/home/InterruptedFormBanners";
import NotFixedBanners from "../../components/home/NotFixedBanners";
import OfficeHero from "../../components/home/OfficeHero";
import ServerWarnings from "../../components/home/ServerWarnings";
import SetupPrompts from "../../components/home/SetupPrompts";
import ShortcutTiles from "../../components/home/ShortcutTiles";
import Columns from "../../components/layout/Columns";
import ScrollScreen from "../../components/layout/ScrollScreen";
import CostTrendPanel from "../../components/reports/CostTrendPanel";
import FiscalYearPanel from "../../components/reports/FiscalYearPanel";
import LowStockCard from "../../components/stock/LowStockCard";
import QueryStatus from "../../components/ui/QueryStatus";
import Row from "../../components/ui/Row";
import DraftReminders from "../../components/workLog/DraftReminders";
import RunningTimer from "../../components/workLog/RunningTimer";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useMemberValue, usePermission } from "../../hooks/useSession";

export default function OfficeHomeScreen({ navigation }) {
  const query = useApiQuery("getDashboard");
  const timer = useMemberValue("timer");
  const isAdministrator = usePermission("manageOrganization");
  const dashboard = query.data;
  const openWorkOrders = (filters) =>
    navigation.navigate("WorkOrders", filters);

  return (
    <ScrollScreen title="Home" isTopLevel>
      <OfficeHero
        countsByStatus={dashboard?.byStatus}
        onOpenStatus={(status) => openWorkOrders({ status })}
      />
      {isAdministrator && <ServerWarnings />}
      {timer && <RunningTimer timer={timer} />}
      <DraftReminders />
      <InterruptedFormBanners />
      <DeactivatedAssigneeBanners />
      <NotFixedBanners />
      {dashboard ? (
        <>
          <SetupPrompts
            hasWorkOrders={Object.values(dashboard.byStatus).some(
              (count) => count > 0,
            )}
          />
          <Row gap="md" wrap align="stretch">
            <AttentionCard
              icon="file-tray-outline"
              tone="blue"
              title="New resident reports"
              subtitle="Waiting in the inbox"
              count={dashboard.newIssues}
              onPress={() => navigation.navigate("Inbox", {})}
            />
            <AttentionCard
              icon="alarm-outline"
              tone="red"
              title="Overdue"
              subtitle="Past their due date"
              count={dashboard.overdue}
              onPress={() => openWorkOrders({ overdue: "true" })}
            />
            <AttentionCard
              icon="person-add-outline"
              tone="amber"
              title="Unassigned"
              subtitle="Nobody is on them yet"
              count={dashboard.unassigned}
              onPress={() => openWorkOrders({ unassigned: "true" })}
            />
            {dashboard.needsReview > 0 && (
              <AttentionCard
                icon="flash-outline"
                tone="brand"
                title="Jobs to review"
                subtitle="Started by crews in the field"
                count={dashboard.needsReview}
                onPress={() => openWorkOrders({ needsReview: "true" })}
              />
            )}
            <LowStockCard />
          </Row>
          <Columns
            main={
              <>
                <FiscalYearPanel />
                <CostTrendPanel />
              </>
            }
            side={<ShortcutTiles />}
          />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </ScrollScreen>
  );
}
