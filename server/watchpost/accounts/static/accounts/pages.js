// Optional enhancements: every page also works without JavaScript.

for (const toggle of document.querySelectorAll(".password-toggle")) {
  const input = document.getElementById(toggle.getAttribute("aria-controls"));
  toggle.hidden = false;
  toggle.addEventListener("click", () => {
    const isVisible = input.type === "password";
    input.type = isVisible ? "text" : "password";
    toggle.setAttribute("aria-pressed", String(isVisible));
  });
}

// A link is valid once, so a second submission would replace the result with an error page.
for (const form of document.forms) {
  form.addEventListener("submit", (event) => {
    event.submitter.disabled = true;
  });
}
