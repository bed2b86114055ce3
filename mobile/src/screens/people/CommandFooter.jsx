import { getErrorMessage } from "@threadmark/domain";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";

/** A form's one button, under the error of the `action` that it runs. */
export default function CommandFooter({ action, ...buttonProps }) {
  const errorBanner = action.error && (
    <Banner
      rounded
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(action.error)}
    />
  );
  return (
    <ActionFooter summary={errorBanner}>
      <Button loading={action.isRunning} {...buttonProps} />
    </ActionFooter>
  );
}
