import { TemporaryProject } from "./TemporaryProject";

const project = new TemporaryProject();

afterAll(() => project.deleteFiles());

it.each(["", "http://watchpost.example", "https://"])(
  'refuses a release with the API URL "%s"',
  (apiUrl) => {
    expect(() => project.runCommand(["expo", "export"], { EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      "A release build needs an HTTPS URL in EXPO_PUBLIC_API_URL",
    );
  },
);
