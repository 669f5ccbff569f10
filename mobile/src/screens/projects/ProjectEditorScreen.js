import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";
import { createProjectSchema } from "@townkeep/domain/schemas/projects.js";

import CheckboxField from "../../components/form/CheckboxField";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";

const EMPTY_PROJECT = {
  name: "",
  reference: "",
  location: "",
  description: "",
  archived: false,
};

function ProjectForm({ title, project, onSaved }) {
  const { api } = useRuntime();
  const form = useRecordForm({
    schema: createProjectSchema,
    record: project,
    emptyValues: EMPTY_PROJECT,
    create: api.createProject,
    patch: api.patchProject,
    onSaved,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="folder-outline"
        placeholder="January snowstorm"
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        hint="The disaster, grant or project numbers that a claim must quote."
      />
      <TextField
        control={control}
        name="location"
        label="Location"
        icon="location-outline"
        placeholder="Town-wide"
      />
      <TextField
        control={control}
        name="description"
        label="Description of the work"
        kind="multiline"
        characterLimit={MAX_LONG_TEXT_LENGTH}
      />
      {project && (
        <CheckboxField
          control={control}
          name="archived"
          label="Archived"
          hint="Keeps its work orders and its claim, but is no longer offered on forms"
        />
      )}
    </FormScreen>
  );
}

export default function ProjectEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  const title = id ? "Edit project" : "Add project";
  const openDetail = id ? navigation.popTo : navigation.replace;
  return (
    <RecordLoader methodName="getProject" id={id} title={title}>
      {(project) => (
        <ProjectForm
          title={title}
          project={project}
          onSaved={(savedProject) =>
            openDetail("ProjectDetail", { id: savedProject.id })
          }
        />
      )}
    </RecordLoader>
  );
}
