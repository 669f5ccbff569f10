import { useSignOutEverywhere } from "../../hooks/useSignOutEverywhere";
import ListRow from "../ui/ListRow";

export default function SignOutEverywhereRow({ member }) {
  const signOutEverywhere = useSignOutEverywhere(member);
  return (
    <ListRow
      icon="phone-portrait-outline"
      title="Sign out everywhere"
      subtitle="For a lost phone or a shared computer"
      onPress={signOutEverywhere.run}
    />
  );
}
