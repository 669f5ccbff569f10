import { useState } from "react";

import CopyableValue from "../../components/account/CopyableValue";
import NewPairingSheet from "../../components/account/NewPairingSheet";
import EmptyList from "../../components/layout/EmptyList";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ListRow from "../../components/ui/ListRow";
import { useAction } from "../../hooks/useAction";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { joinFacts } from "../../utils/text";

function PairingCard({ item: pairing }) {
  const { api, feedback } = useRuntime();
  const { formatAge, formatDate } = useFormat();
  const revoke = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Revoke ${pairing.name}?`,
      message:
        "Its endpoint and key stop working at once, and cannot be restored. Its reports stay in your inbox.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (isConfirmed) await api.revokePairing(pairing.id);
  });
  return (
    <Card>
      <ListRow
        icon="phone-portrait-outline"
        title={pairing.name}
        subtitle={joinFacts(
          `Paired ${formatDate(pairing.createdAt)}`,
          pairing.lastReportAt
            ? `Last report ${formatAge(pairing.lastReportAt)}`
            : "No reports yet",
        )}
        trailing={
          <Button label="Revoke" variant="dangerTinted" onPress={revoke.run} />
        }
      />
      <CopyableValue label="Open311 endpoint" value={pairing.endpoint} />
    </Card>
  );
}

export default function PairingsScreen() {
  const list = usePagedQuery("listPairings");
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: "Pair an app", onPress: () => setIsAdding(true) };
  return (
    <Screen
      title="Residents' apps"
      subtitle="Public apps that send reports to your inbox over Open311"
      primaryAction={addAction}
    >
      <RecordList
        list={list}
        CardComponent={PairingCard}
        empty={
          <EmptyList
            icon="link-outline"
            title="No paired apps"
            message="Any public app that speaks Open311 can send residents' reports to your inbox, and learn the outcome."
            addAction={addAction}
          />
        }
      />
      {isAdding && <NewPairingSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
