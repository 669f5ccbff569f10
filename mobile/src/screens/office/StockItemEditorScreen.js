import { createStockItemSchema } from "@townkeep/domain/schemas/stock.js";

import CheckboxField from "../../components/form/CheckboxField";
import FieldRow from "../../components/form/FieldRow";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";

/** `typedMaterial` is the `{ desc, unitCost }` that a new item starts from, and is matched to. */
function StockItemForm({ title, item, typedMaterial, onSaved }) {
  const { api } = useRuntime();
  const { currency } = useSession().organization;
  const emptyItem = {
    name: typedMaterial?.desc ?? "",
    unit: "",
    unitCost: typedMaterial?.unitCost ?? "",
    reorderLevel: "",
    archived: false,
  };

  async function createItem(values) {
    const createdItem = await api.createStockItem(values);
    if (typedMaterial)
      await api.createMaterialMatch(createdItem.id, {
        desc: typedMaterial.desc,
      });
    return createdItem;
  }

  const form = useRecordForm({
    schema: createStockItemSchema,
    record: item,
    emptyValues: emptyItem,
    create: createItem,
    patch: api.patchStockItem,
    onSaved,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="cube-outline"
        placeholder="Road salt"
      />
      <FieldRow>
        <TextField
          control={control}
          name="unit"
          label="Unit"
          kind="code"
          placeholder="ton, bag, each…"
          hint={item && "Quantities already recorded are not converted."}
        />
        <TextField
          control={control}
          name="unitCost"
          label={`Price per unit (${currency})`}
          kind="decimal"
          hint={item && "Work already saved keeps its price."}
        />
      </FieldRow>
      <TextField
        control={control}
        name="reorderLevel"
        label="Reorder level"
        kind="decimal"
        hint="Optional. Home flags it when less is on hand."
      />
      {item && (
        <CheckboxField
          control={control}
          name="archived"
          label="Archived"
          hint="No longer offered or flagged. Its entries and movements stay."
        />
      )}
    </FormScreen>
  );
}

export default function StockItemEditorScreen({ navigation, route }) {
  const { id, desc, unitCost } = route.params ?? {};
  const title = id ? "Edit material" : "Add material";

  function handleSaved(item) {
    if (desc) navigation.popTo("TypedMaterials");
    else navigation.popTo("StockItemDetail", { id: item.id });
  }

  return (
    <RecordLoader methodName="getStockItem" id={id} title={title}>
      {(item) => (
        <StockItemForm
          title={title}
          item={item}
          typedMaterial={desc && { desc, unitCost }}
          onSaved={handleSaved}
        />
      )}
    </RecordLoader>
  );
}
