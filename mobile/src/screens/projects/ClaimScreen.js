import { useState } from "react";
import { CLAIM_PART_LABELS } from "@townkeep/domain/claims/buildClaim.js";
import {
  buildClaimSheets,
  formatClaimPeriod,
  getClaimFileName,
} from "@townkeep/domain/claims/claimSheets.js";

import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import ClaimSheetPanel from "../../components/projects/ClaimSheetPanel";
import ClaimWindowSheet from "../../components/projects/ClaimWindowSheet";
import MissingDetailsPanel from "../../components/projects/MissingDetailsPanel";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import EmptyCard from "../../components/ui/EmptyCard";
import FigureHero from "../../components/ui/FigureHero";
import Incremental from "../../components/ui/Incremental";
import Row from "../../components/ui/Row";
import { createClaimDocument } from "../../documents/claim";
import { useLocalAction } from "../../hooks/useAction";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import { usePrintAction } from "../../hooks/usePrintAction";
import { useRuntime } from "../../services/RuntimeContext";

const WORKBOOK_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

function ExportButtons({ project, claimQuery }) {
  const { api, services } = useRuntime();
  const grow = !useIsWide();
  const printAction = usePrintAction(async (context) =>
    createClaimDocument(await api.getClaim(claimQuery), context),
  );
  const download = useLocalAction(() =>
    services.documents.shareDownload({
      ...api.describeClaimDownload(claimQuery),
      fileName: getClaimFileName(project, "xlsx"),
      mimeType: WORKBOOK_MIME_TYPE,
    }),
  );
  return (
    <Row wrap>
      <Button
        label="Download workbook"
        icon="download-outline"
        grow={grow}
        isBusy={download.isRunning}
        onPress={download.run}
      />
      <Button {...printAction} variant="tinted" grow={grow} />
    </Row>
  );
}

function WindowButtons({ claim, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const grow = !useIsWide();
  const hasWindow = Boolean(claim.from ?? claim.to);
  return (
    <Row wrap>
      <Button
        label={hasWindow ? "Change the window" : "Limit to a window of time"}
        icon="time-outline"
        variant="outlined"
        grow={grow}
        onPress={() => setIsOpen(true)}
      />
      {hasWindow && (
        <Button
          label="Whole project"
          variant="outlined"
          grow={grow}
          onPress={() => onChange({ from: undefined, to: undefined })}
        />
      )}
      {isOpen && (
        <ClaimWindowSheet
          claim={claim}
          onApply={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

export default function ClaimScreen({ navigation, route }) {
  const { id, from, to } = route.params;
  const claimQuery = { id, from, to };
  const { formatMoney } = useFormat();
  const query = useApiQuery("getClaim", claimQuery);
  const claim = query.data;
  if (!claim) return <LoadingScreen title="Claim" query={query} />;

  const { project, totals, missing, importedCost } = claim;
  const sheets = buildClaimSheets(claim).filter(({ rows }) => rows.length > 0);
  return (
    <ScrollScreen title="Claim">
      <FigureHero
        caption={project.name}
        label="Total claimed"
        value={formatMoney(totals.total)}
        note={formatClaimPeriod(claim)}
        parts={Object.entries(CLAIM_PART_LABELS).map(([name, label]) => ({
          label,
          value: formatMoney(totals[name]),
        }))}
      />
      {Boolean(importedCost) && (
        <Banner
          message={`${formatMoney(importedCost)} of this project's cost was imported from other records, and is left out of the claim.`}
        />
      )}
      <WindowButtons claim={claim} onChange={navigation.setParams} />
      {missing.length > 0 && <MissingDetailsPanel items={missing} />}
      {sheets.length > 0 ? (
        <ExportButtons project={project} claimQuery={claimQuery} />
      ) : (
        <EmptyCard
          icon="document-text-outline"
          title="Nothing to claim"
          message="Work and bills on this project's work orders appear here, if they fall inside the window."
        />
      )}
      <Incremental batchSize={1}>
        {sheets.map((sheet) => (
          <ClaimSheetPanel key={sheet.name} sheet={sheet} />
        ))}
      </Incremental>
    </ScrollScreen>
  );
}
