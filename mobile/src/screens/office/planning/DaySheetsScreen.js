import { dateSchema } from "@townkeep/domain/schemas/fields.js";
import { useController } from "react-hook-form";
import { z } from "zod/v3";

import ChipsField from "../../../components/form/ChipsField";
import DateField from "../../../components/form/DateField";
import Field from "../../../components/form/Field";
import LoadingScreen from "../../../components/layout/LoadingScreen";
import ScrollScreen from "../../../components/layout/ScrollScreen";
import MemberPickerSheet from "../../../components/records/MemberPickerSheet";
import Button from "../../../components/ui/Button";
import ChipChoice from "../../../components/ui/ChipChoice";
import Panel from "../../../components/ui/Panel";
import Typography from "../../../components/ui/Typography";
import { createDaySheetsDocument } from "../../../documents/daySheets";
import { useFormat } from "../../../hooks/useFormat";
import { useIsWide } from "../../../hooks/useIsWide";
import { usePickList } from "../../../hooks/usePickList";
import { usePrintAction } from "../../../hooks/usePrintAction";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../../services/RuntimeContext";
import {
  DAY_SHEET_SCOPES,
  fetchDaySheets,
  listSheetOwners,
} from "../../../utils/planning/daySheets";

const TITLE = "Day sheets";
const MAX_PERSON_CHIPS = 8;
const SCOPE_OPTIONS = Object.entries(DAY_SHEET_SCOPES).map(
  ([value, { label }]) => ({ value, label }),
);

const formSchema = z.object({ date: dateSchema });

function DaySheetsForm({ owners }) {
  const { api } = useRuntime();
  const isWide = useIsWide();
  const today = useFormat().getToday();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { date: today, scope: "dueBy", ownerIds: [] },
  });
  const { control } = form;
  const scope = useController({ control, name: "scope" }).field;

  const printAction = usePrintAction(
    async (context) => {
      if (!(await form.trigger())) throw new Error("Choose the day to print.");
      const values = form.getValues();
      const sheets = await fetchDaySheets(api, owners, values);
      if (sheets.length === 0)
        throw new Error(
          "Nobody has work for this day. Assign some, or choose All unfinished.",
        );
      return createDaySheetsDocument({ date: values.date, sheets }, context);
    },
    { label: "Print day sheets" },
  );

  return (
    <ScrollScreen
      title={TITLE}
      isNarrow
      primaryAction={isWide && printAction}
      footer={!isWide && <Button {...printAction} isTall />}
    >
      <Panel title="Paper for the truck" icon="print-outline">
        <Typography variant="secondary">
          Each crew or person gets their own pages, with blanks for hours,
          machines, materials and quantity. No rates or contact details are
          printed.
        </Typography>
        <DateField control={control} name="date" label="Day" />
        <Field label="Work orders">
          <ChipChoice
            label="Work orders"
            options={SCOPE_OPTIONS}
            value={scope.value}
            onChange={scope.onChange}
          />
        </Field>
        <ChipsField
          control={control}
          name="ownerIds"
          label="Sheets for"
          emptyLabel="Everyone with work"
          records={owners}
          maxChips={
            owners.filter(({ isCrew }) => isCrew).length + MAX_PERSON_CHIPS
          }
          PickerSheet={MemberPickerSheet}
        />
      </Panel>
    </ScrollScreen>
  );
}

export default function DaySheetsScreen() {
  const crews = usePickList("crews");
  const members = usePickList("members");
  const pendingList = [crews, members].find(({ query }) => !query.data);
  if (pendingList)
    return <LoadingScreen title={TITLE} query={pendingList.query} />;
  return <DaySheetsForm owners={listSheetOwners(crews.items, members.items)} />;
}
