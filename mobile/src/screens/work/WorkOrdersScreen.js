import { useState } from "react";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";

import EmptyList from "../../components/layout/EmptyList";
import Screen from "../../components/layout/Screen";
import SelectionBar from "../../components/layout/SelectionBar";
import ClusterMap from "../../components/map/ClusterMap";
import Button from "../../components/ui/Button";
import AssignSheet from "../../components/workOrders/AssignSheet";
import BulkEditSheet from "../../components/workOrders/BulkEditSheet";
import UnpinnedOrdersBanner from "../../components/workOrders/UnpinnedOrdersBanner";
import WorkOrderCard from "../../components/workOrders/WorkOrderCard";
import WorkOrderFilterBar from "../../components/workOrders/WorkOrderFilterBar";
import WorkOrderList from "../../components/workOrders/WorkOrderList";
import WorkOrderTotals from "../../components/workOrders/WorkOrderTotals";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useOrderSort } from "../../hooks/workOrders/useOrderSort";
import { usePrintWorkOrderList } from "../../hooks/workOrders/useOrderPrinting";
import { useSelection } from "../../hooks/useSelection";
import { usePermission, useSession } from "../../hooks/useSession";
import { useTransferActions } from "../../hooks/useTransferActions";
import {
  useAssignedWorkOrders,
  useWorkOrderList,
} from "../../hooks/workOrders/useWorkOrders";
import {
  canFilterStoredOrders,
  filterStoredOrders,
} from "../../utils/workOrders/filterStoredOrders";
import {
  FILTER_NAMES,
  NO_FILTERS,
} from "../../utils/workOrders/workOrderFilters";

const MAP_LAYER = {
  clustersMethodName: "listWorkOrderClusters",
  listMethodName: "listWorkOrders",
  noun: "work order",
  CardComponent: WorkOrderCard,
};

export default function WorkOrdersScreen({ navigation, route }) {
  const params = route.params ?? {};
  const filters = pickBy(pick(params, [...FILTER_NAMES, "q"]));
  const isFiltered = Object.keys(filters).length > 0;
  const isMap = params.view === "map";
  const isWide = useIsWide();
  const isOffice = usePermission("manageWorkOrders");
  const { organization } = useSession();
  const { getToday } = useFormat();
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const sort = useOrderSort();
  const listQuery = { ...filters, sort: sort.name };
  const { importAction, exportAction, exportArea, setExportArea } =
    useTransferActions("workOrders", listQuery);
  const printAction = usePrintWorkOrderList({ ...listQuery, bbox: exportArea });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const serverList = useWorkOrderList(listQuery, { enabled: !isMap });
  const storedList = useAssignedWorkOrders();
  const usesStoredList =
    !isOffice &&
    canFilterStoredOrders(filters) &&
    serverList.query.error?.isNetworkError;
  const list = usesStoredList
    ? {
        ...storedList,
        items: filterStoredOrders(storedList.items, filters, {
          today: getToday(),
          timeZone: organization.timeZone,
        }),
      }
    : serverList;
  const selection = useSelection(list.items);

  const addAction = isOffice
    ? {
        label: "New work order",
        onPress: () => navigation.navigate("NewWorkOrder"),
      }
    : undefined;
  const selectAction = !isWide &&
    !isMap && {
      label: "Select several",
      icon: "checkbox-outline",
      onPress: selection.begin,
    };
  const header = (
    <>
      <WorkOrderFilterBar
        params={params}
        isOffice={isOffice}
        onChange={navigation.setParams}
      />
      {isOffice && !isMap && <WorkOrderTotals filters={filters} />}
      {isOffice && isMap && (
        <UnpinnedOrdersBanner
          filters={filters}
          onShowList={() =>
            navigation.setParams({ unpinned: "true", view: undefined })
          }
        />
      )}
    </>
  );
  const footer = selection.isActive && !isMap && (
    <SelectionBar selection={selection}>
      <Button
        label="Edit"
        icon="pencil"
        variant="tinted"
        onPress={() => setOpenSheet("edit")}
      />
      <Button
        label="Assign"
        icon="people"
        onPress={() => setOpenSheet("assign")}
      />
    </SelectionBar>
  );
  const empty = (
    <EmptyList
      isFiltered={isFiltered}
      onClearFilters={() =>
        navigation.setParams({ ...NO_FILTERS, q: undefined })
      }
      icon="construct-outline"
      title="No work orders yet"
      message={
        isOffice
          ? "Create one, or convert a resident's report from the inbox."
          : "Work that the office assigns to you appears here."
      }
      addAction={addAction}
      importAction={importAction}
    />
  );

  return (
    <Screen
      title="Work orders"
      isTopLevel
      actions={[isOffice && selectAction, importAction, exportAction]}
      moreActions={[printAction]}
      primaryAction={isWide || !isMap ? addAction : undefined}
      footer={footer}
    >
      {isMap ? (
        <ClusterMap
          layer={MAP_LAYER}
          filters={filters}
          header={header}
          onOpen={openWorkOrder}
          onAreaChange={setExportArea}
        />
      ) : (
        <WorkOrderList
          list={list}
          sort={usesStoredList ? undefined : sort}
          header={header}
          empty={empty}
          selection={isOffice ? selection : undefined}
        />
      )}
      {openSheet === "edit" && (
        <BulkEditSheet
          workOrders={selection.records}
          onEdited={selection.clear}
          onClose={closeSheet}
        />
      )}
      {openSheet === "assign" && (
        <AssignSheet
          workOrders={selection.records}
          onAssigned={selection.clear}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
