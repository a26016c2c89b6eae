import * as z from "zod";

// These messages appear under fields, so they replace zod's wording for programmers.
z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null) return "This is required.";
    if (issue.code === "invalid_value") return `Choose one of: ${issue.values.join(", ")}.`;
    if (issue.code === "too_big") return `The most allowed is ${issue.maximum}.`;
    if (issue.code === "too_small") return `The least allowed is ${issue.minimum}.`;
    return "This is not a valid value.";
  },
  // The content security policy forbids the `eval` that zod would otherwise probe for.
  jitless: true,
});

export { z };
