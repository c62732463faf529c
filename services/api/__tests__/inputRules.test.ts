import { emailSchema, resetCodeSchema } from "..";

test.each([
  [" Flavia@Example.COM\n", "flavia@example.com"],
  ["anna@Müller.example", "anna@müller.example"],
  ["anna@mu\u0308ller.example", "anna@müller.example"],
  ["o'brien+latin@mail.example.org", "o'brien+latin@mail.example.org"],
  ["flavia@example,com", undefined],
  ["flavia@example. com", undefined],
  ["flavia@example", undefined],
])("parses the address %j as %j", (input, expected) => {
  expect(emailSchema.safeParse(input).data).toBe(expected);
});

test.each([
  ["0123 4567\n", "01234567"],
  ["0123-4567", "01234567"],
  ["Code: 01234567.", "01234567"],
  ["0123456", undefined],
])("parses the reset code %j as %j", (input, expected) => {
  expect(resetCodeSchema.safeParse(input).data).toBe(expected);
});
