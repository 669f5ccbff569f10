import { useNavigation } from "@react-navigation/native";

import { useFeatureUsage } from "./useFeatureUsage";

/** Starts the thread that `filter` names. False once the organization has comments, and so the panel. */
export function useFirstCommentAction(filter) {
  const navigation = useNavigation();
  return (
    !useFeatureUsage().comments && {
      label: "Write a comment",
      hint: "A question or a note, with photos or a PDF",
      icon: "chatbubble-outline",
      onPress: () => navigation.navigate("NewComment", filter),
    }
  );
}
