import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "@threadmark/domain";
import { Button } from "primereact/button";
import { InputText } from "primereact/inputtext";
import { useState } from "react";
import Notice from "../../components/Notice.jsx";
import EntryLayout from "../../layouts/EntryLayout.jsx";

export default function SignInPage({ api }) {
  const [isResetting, setIsResetting] = useState(false);
  const submission = useMutation({
    mutationFn: ({ email, password }) =>
      isResetting ? api.sendPasswordReset(email) : api.signIn(email, password),
  });

  function handleSubmit(event) {
    event.preventDefault();
    submission.mutate(Object.fromEntries(new FormData(event.currentTarget)));
  }

  function handleToggleReset() {
    submission.reset();
    setIsResetting(!isResetting);
  }

  return (
    <EntryLayout title={isResetting ? "Reset your password" : "Sign in"}>
      <p className="secondary">
        {isResetting
          ? "We will e-mail you a link to choose a new one."
          : "Use the same e-mail and password as on your phone."}
      </p>
      <form className="stack" onSubmit={handleSubmit}>
        <label className="field">
          E-mail
          <InputText name="email" type="email" autoComplete="username" required autoFocus />
        </label>
        {!isResetting && (
          <label className="field">
            Password
            <InputText name="password" type="password" autoComplete="current-password" required />
          </label>
        )}
        {submission.isError && <Notice tone="danger">{getErrorMessage(submission.error)}</Notice>}
        {isResetting && submission.isSuccess && (
          <Notice tone="success">If that address has an account, a link is on its way.</Notice>
        )}
        <Button label={isResetting ? "Send link" : "Sign in"} loading={submission.isPending} />
        <Button
          type="button"
          text
          label={isResetting ? "Back to sign in" : "Forgot your password?"}
          onClick={handleToggleReset}
        />
      </form>
    </EntryLayout>
  );
}
