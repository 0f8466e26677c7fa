import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  forgotPassword: { alignSelf: "flex-end", marginVertical: -10 },
  signUpPrompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
  signUpText: { fontSize: 14 },
}));
