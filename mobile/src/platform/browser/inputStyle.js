import { palette } from "../../constants/colors";
import { textStyles } from "../../constants/typography";

/** For one of the browser's own controls inside an InputFrame, which draws the focus ring. */
export const inputStyle = {
  ...textStyles.input,
  flex: 1,
  alignSelf: "stretch",
  width: "100%",
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  textOverflow: "ellipsis",
  color: palette.text,
  backgroundColor: palette.transparent,
};
