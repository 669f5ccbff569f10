/** The fields of other records that only claims and payroll read. */
import { useState } from "react";
import { BENEFIT_FIELD_NAMES } from "@townkeep/domain/permissions.js";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useSession } from "../../hooks/useSession";
import FieldRow from "../form/FieldRow";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

export const EMPTY_MEMBER_DETAILS = {
  employeeId: "",
  jobTitle: "",
  fringePct: "",
  overtimeFringePct: "",
};
export const EMPTY_EQUIPMENT_DETAILS = { costCode: "", claimRate: "" };

const BENEFIT_LABELS = {
  fringePct: "Benefits on regular pay (%)",
  overtimeFringePct: "Benefits on overtime pay (%)",
};

function useShowsDetails(record, fieldNames) {
  return (
    useFeatureUsage().projects || fieldNames.some((name) => record?.[name])
  );
}

function BenefitFields({ control, getHint, readOnly }) {
  return (
    <FieldRow>
      {BENEFIT_FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={BENEFIT_LABELS[name]}
          kind="decimal"
          hint={getHint?.(name)}
          readOnly={readOnly}
        />
      ))}
    </FieldRow>
  );
}

/** Payroll and bills use these too, so without a project they are one tap away. */
export function MemberDetailFields({ control, member, editableFields }) {
  const { organization } = useSession();
  const [wasOpened, setWasOpened] = useState(false);
  const showsDetails = useShowsDetails(
    member,
    Object.keys(EMPTY_MEMBER_DETAILS),
  );
  const readOnly = !editableFields.includes("jobTitle");
  if (!showsDetails && !wasOpened) {
    return (
      !readOnly && (
        <Row>
          <Button
            label="Add a job title or employee ID"
            icon="add"
            variant="link"
            onPress={() => setWasOpened(true)}
          />
        </Row>
      )
    );
  }
  return (
    <Panel title="For payroll and claims">
      <FieldRow>
        <TextField
          control={control}
          name="jobTitle"
          label="Job title"
          readOnly={readOnly}
        />
        <TextField
          control={control}
          name="employeeId"
          label="Employee ID"
          kind="code"
          readOnly={readOnly}
        />
      </FieldRow>
      <BenefitFields
        control={control}
        getHint={(name) =>
          `Leave empty for the organization's ${organization[name] ?? 0}%.`
        }
        readOnly={!editableFields.includes("fringePct")}
      />
      {!editableFields.includes("fringePct") && (
        <Typography variant="secondary">
          Only an administrator can set {readOnly ? "these" : "benefits"}.
        </Typography>
      )}
    </Panel>
  );
}

export function EquipmentDetailFields({ control, equipment }) {
  if (!useShowsDetails(equipment, Object.keys(EMPTY_EQUIPMENT_DETAILS)))
    return null;
  return (
    <Panel title="For claims">
      <FieldRow>
        <TextField
          control={control}
          name="costCode"
          label="Cost code"
          kind="code"
          hint="From the agency's schedule of equipment rates."
        />
        <TextField
          control={control}
          name="claimRate"
          label="Claim rate per hour"
          kind="decimal"
          hint="Leave empty to claim at your own rate."
        />
      </FieldRow>
    </Panel>
  );
}

export function DefaultBenefitFields({ control, organization }) {
  if (!useShowsDetails(organization, BENEFIT_FIELD_NAMES)) return null;
  return (
    <Panel title="On claims">
      <Typography variant="secondary">
        For staff who have no percentages of their own. Work orders keep their
        cost.
      </Typography>
      <BenefitFields control={control} />
    </Panel>
  );
}
