import { useNavigation, useRoute } from "@react-navigation/native";
import { dateSchema } from "@townkeep/domain/schemas/fields.js";

import { useFormat } from "../useFormat";

/** `[date, setDate]`: a day of the pay period that the screen shows, kept in its URL. Today at first. */
export function usePeriodDate() {
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const date = dateSchema.safeParse(useRoute().params?.date).data;
  return [
    date ?? getToday(),
    (newDate) => navigation.setParams({ date: newDate }),
  ];
}
