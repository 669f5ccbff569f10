import { palette } from "../../constants/colors";
import { textStyles } from "../../constants/typography";

/** For one of the browser's own controls inside an InputFrame. */
export const inputStyle = {
  ...textStyles.input,
  flex: 1,
  alignSelf: "stretch",
  width: "100%",
  minWidth: 0,
  padding: 0,
  border: 0,
  color: palette.text,
  backgroundColor: palette.transparent,
};
