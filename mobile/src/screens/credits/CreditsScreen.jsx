import { isAdmin } from "@threadmark/domain";
import { useState } from "react";
import AppText from "../../components/ui/AppText.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import { useCreditBalance, useCreditLedger, useExpiringDrawings } from "../../hooks/useCredits.js";
import { combineLists } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import RestrictedScreen from "../people/RestrictedScreen.jsx";
import AppScreen from "../shared/AppScreen.jsx";
import BalanceCard from "./BalanceCard.jsx";
import ExpiringDrawingRow from "./ExpiringDrawingRow.jsx";
import ExtendDrawingDialog from "./ExtendDrawingDialog.jsx";
import LedgerRow from "./LedgerRow.jsx";

export default function CreditsScreen() {
  const { company, membership } = useSession();
  const balance = useCreditBalance();
  const ledger = useCreditLedger();
  const expiring = useExpiringDrawings();
  const [drawingToExtend, setDrawingToExtend] = useState(null);
  if (!isAdmin(membership)) return <RestrictedScreen title="Credits" />;

  const sections = [
    {
      title: "Expired or expiring soon",
      rows: expiring.drawings,
      renderRow: (drawing) => (
        <ExpiringDrawingRow drawing={drawing} onExtend={setDrawingToExtend} />
      ),
    },
    { title: "Ledger", rows: ledger.entries, renderRow: (entry) => <LedgerRow entry={entry} /> },
  ];

  return (
    <AppScreen title="Credits" subtitle={company.name}>
      <ListBody
        list={combineLists(balance.list, ledger.list, expiring.list)}
        sections={sections}
        renderRow={(row, _index, section) => section.renderRow(row)}
        header={balance.credits !== undefined && <BalanceCard credits={balance.credits} />}
        footer={
          ledger.isTruncated && (
            <AppText variant="caption" tone="secondary">
              These are the latest {ledger.entries.length} entries. Earlier ones are in the audit
              trail in the desktop area.
            </AppText>
          )
        }
        empty={{
          icon: "ticket-outline",
          title: "Nothing in the ledger yet",
          message: "Credits that are added or spent appear here.",
        }}
      />
      <ExtendDrawingDialog
        drawing={drawingToExtend}
        visible={drawingToExtend !== null}
        onDismiss={() => setDrawingToExtend(null)}
      />
    </AppScreen>
  );
}
