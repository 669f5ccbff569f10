import AssetCaption from "../../components/assets/AssetCaption";
import CoworkersField from "../../components/fieldJobs/CoworkersField";
import JobKindFields from "../../components/fieldJobs/JobKindFields";
import CheckboxField from "../../components/form/CheckboxField";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import EmptyCard from "../../components/ui/EmptyCard";
import { useAsset } from "../../hooks/useAssets";
import { useFieldJobForm } from "../../hooks/workLog/useFieldJobForm";
import { usePickList } from "../../hooks/usePickList";
import { useSession } from "../../hooks/useSession";

const TITLE = "Start a job";

function StartJobForm({ workTypes, asset, onSaved }) {
  const { form, hasFix } = useFieldJobForm({ workTypes, asset, onSaved });
  const { control } = form;
  return (
    <FormScreen
      title={TITLE}
      subtitle="The office reviews it later"
      form={form}
      submitLabel="Start job"
    >
      {asset && <AssetCaption asset={asset} />}
      <JobKindFields control={control} workTypes={workTypes} />
      <CoworkersField control={control} />
      {!asset && (
        <CheckboxField
          control={control}
          name="usesPosition"
          label="The job is where I am"
          hint={
            hasFix
              ? "Your position is saved with the job."
              : "Your position is not known yet. Allow location, or enter an address."
          }
        />
      )}
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
        placeholder="Street and number, or a landmark"
      />
    </FormScreen>
  );
}

export default function StartJobScreen({ navigation, route }) {
  const assetId = route.params?.assetId;
  const { query: assetQuery, asset } = useAsset(assetId);
  const { organization } = useSession();
  const { query, items: workTypes } = usePickList("workTypes");
  if (
    !(assetId
      ? organization.fieldCanUseAssets
      : organization.fieldCanCreateOrders)
  ) {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyCard
          icon="lock-closed-outline"
          title="Jobs come from the office"
          message="Report the problem instead, or ask an administrator to let crews start their own jobs."
        />
      </ScrollScreen>
    );
  }
  if (assetId && !asset)
    return <LoadingScreen title={TITLE} query={assetQuery} />;
  // A job can be started without the list, once a request for it has failed.
  if (!query.data && query.errorUpdateCount === 0)
    return <LoadingScreen title={TITLE} query={query} />;
  return (
    <StartJobForm
      workTypes={workTypes}
      asset={asset}
      onSaved={(workOrderId) => navigation.replace("LogWork", { workOrderId })}
    />
  );
}
