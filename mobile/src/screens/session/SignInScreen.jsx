import { getErrorMessage } from "@threadmark/domain";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useCompanies } from "../../hooks/useCompanies.js";
import { useSessionActions } from "../../hooks/useSessionActions.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { SPACING } from "../../styles/index.js";
import BrandLayout from "./BrandLayout.jsx";
import EmailField from "./EmailField.jsx";

export default function SignInScreen({ navigation }) {
  const { error: sessionError } = useCompanies();
  const signIn = useAction(useSessionActions().signIn);
  const { control, getValues, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: "", password: "" },
  });
  const bannerError =
    signIn.error?.code === "wrong_credentials" ? null : (signIn.error ?? sessionError);

  const handleSignIn = handleSubmit(async ({ email, password }) => {
    const { error } = await signIn.run(email.trim(), password);
    if (error?.code === "wrong_credentials")
      setError("password", { message: getErrorMessage(error) });
  });

  return (
    <BrandLayout title="Sign in">
      {bannerError && (
        <Banner rounded icon="alert-circle-outline" message={getErrorMessage(bannerError)} />
      )}
      <EmailField
        control={control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <ControlledTextField
        control={control}
        name="password"
        label="Password"
        rules={{ required: "Enter your password" }}
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={handleSignIn}
      />
      <View style={styles.actions}>
        <Button label="Sign in" loading={signIn.isRunning} onPress={handleSignIn} />
        <Button
          variant="text"
          label="Forgot your password?"
          onPress={() => navigation.navigate(ROUTES.ResetPassword, { email: getValues("email") })}
        />
        <Button
          variant="outline"
          label="Join with an invitation"
          onPress={() => navigation.navigate(ROUTES.JoinCompany)}
        />
      </View>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
