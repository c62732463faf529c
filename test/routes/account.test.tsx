import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";
import { TEST_CREDENTIALS } from "@/dev/scenarios/seedAccount";

import { createAccountDevice } from "../createAccountDevice";
import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";

async function submitCredentials(label, { email, password } = TEST_CREDENTIALS) {
  typeText("E-mail", email);
  typeText("Password", password);
  await pressButton(label);
}

describe("sign-up", () => {
  test("returns to Account with everything saved", async () => {
    await renderApp(await createFakeDevice({ chapterId: 2, todayXp: 10 }), "/account");
    await pressButton("Save progress");

    await submitCredentials("Create account", {
      ...TEST_CREDENTIALS,
      email: " Flavia@Example.com ",
    });

    expect(screen.getByText("All saved")).toBeOnTheScreen();
    expect(screen.getByText("flavia@example.com")).toBeOnTheScreen();
  });

  test("marks invalid fields without a request", async () => {
    const device = await createFakeDevice({ chapterId: 1 });
    await renderApp(device, "/account/sign-up");

    await submitCredentials("Create account", { email: "flavia", password: "1234567" });

    expect(screen.getByText("Enter an address like name@example.com.")).toBeOnTheScreen();
    expect(screen.getByText("A password has 8 to 128 characters.")).toBeOnTheScreen();
    expect(device.server.requestLog).toEqual([]);
  });

  test("carries a taken address over to the sign-in form", async () => {
    await renderApp(await createAccountDevice({ isSignedOut: true }), "/account/sign-up");
    await submitCredentials("Create account");
    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();

    await pressButton("I have an account");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("flavia@example.com");
  });
});

describe("sign-in", () => {
  test("reports a timeout after one request for two taps, and keeps the input", async () => {
    const device = await createAccountDevice({ isSignedOut: true, failureMode: "timeout" });
    await renderApp(device, "/account/sign-in");

    await submitCredentials("Sign in");
    fireEvent(screen.getByLabelText("Password"), "submitEditing");
    await advanceTimers(10_000);

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("salve-fidus");
    expect(device.server.requestLog).toEqual(["POST /auth/signin"]);
  });

  test("over guest progress shows both sides and preselects the merge", async () => {
    await renderApp(await createAccountDevice({ isSignedOut: true }), "/account/sign-in");

    await submitCredentials("Sign in");

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Merge both.*520 XP/);
    expect(screen.getByText("Chapter 5 · 460 XP")).toBeOnTheScreen();
    expect(screen.getByText("Chapter 3 · 60 XP")).toBeOnTheScreen();
  });

  test.each([
    ["From the cloud", "(60 XP)"],
    ["From this device", "(460 XP)"],
  ])("discards nothing for %s without a confirmation", async (option, discardedXp) => {
    const device = await createAccountDevice({ isSignedOut: true });
    device.dialogs.isConfirmed = false;
    await renderApp(device, "/account/sign-in");
    await submitCredentials("Sign in");

    fireEvent.press(screen.getByText(option));
    await pressButton("Continue");

    expect(device.dialogs.confirmations[0].message).toContain(discardedXp);
    expect(device.tokenStore.session).toBeNull();
  });

  test("is offered again after a 401, with the address filled in", async () => {
    await renderApp(await createAccountDevice({ failureMode: "unauthorized" }), "/account");

    await pressButton("Sign in");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("flavia@example.com");
  });
});

test("shows a wrong reset code beside its field", async () => {
  await renderApp(await createAccountDevice({ isSignedOut: true }), "/account/reset");
  typeText("E-mail", TEST_CREDENTIALS.email);
  await pressButton("Send code");

  typeText("Code", "0000 0000");
  typeText("New password", "new password");
  await pressButton("Set new password");

  expect(screen.getByText("This code is wrong or has expired.")).toBeOnTheScreen();
});

test("sends 'Let others find me' to the server at once", async () => {
  const device = await createAccountDevice();
  await renderApp(device, "/account");

  fireEvent(screen.getByLabelText("Let others find me"), "valueChange", false);
  await advanceTimers();

  expect(device.server.users[0].isDiscoverable).toBe(false);
});

test("warns of unsent changes before signing out", async () => {
  const device = await createAccountDevice({ failureMode: "offline" });
  device.dialogs.isConfirmed = false;
  await renderApp(device, "/account");
  fireEvent(screen.getByLabelText("Let others find me"), "valueChange", false);

  await pressButton("Sign out");

  expect(device.dialogs.confirmations[0].message).toMatch(/^1 change hasn’t reached your account/);
  expect(screen.getByText("1 change is waiting on this device.")).toBeOnTheScreen();
});

test.each(["Sign out", "Delete account"])(
  "%s returns to onboarding and leaves no data",
  async (label) => {
    const device = await createAccountDevice({ isCached: true });
    await renderApp(device, "/account");

    await pressButton(label);

    expect(screen.getByText("How far each day?")).toBeOnTheScreen();
    expect(JSON.stringify([...device.storage.entries, device.tokenStore])).not.toMatch(
      /Flavia|Aurelia|user-/
    );
  }
);

test("keeps the account when the deletion is not confirmed", async () => {
  const device = await createAccountDevice();
  device.dialogs.isConfirmed = false;
  await renderApp(device, "/account");

  await pressButton("Delete account");

  expect(device.server.findUser(TEST_CREDENTIALS.email)).toBeDefined();
});
