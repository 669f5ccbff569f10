import { useReturnToStart } from "../../hooks/useReturnToStart";
import { useSession } from "../../hooks/useSession";
import Button from "../ui/Button";

export default function ReturnButton() {
  const returnToStart = useReturnToStart();
  return (
    <Button
      label={useSession().token ? "Go back" : "Back to sign in"}
      variant="link"
      onPress={returnToStart}
    />
  );
}
