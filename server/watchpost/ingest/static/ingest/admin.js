const COPIED_LABEL_DURATION_MS = 2000;

async function copySetupValue(button) {
  const value = button.previousElementSibling;
  // Without HTTPS there is no Clipboard API; the selected value can still be copied by keyboard.
  window.getSelection().selectAllChildren(value);
  const label = button.textContent;
  if (!navigator.clipboard || label === button.dataset.copiedLabel) return;

  await navigator.clipboard.writeText(value.textContent);
  button.textContent = button.dataset.copiedLabel;
  setTimeout(() => {
    button.textContent = label;
  }, COPIED_LABEL_DURATION_MS);
}

document.addEventListener("click", (event) => {
  const button = event.target.closest(".source-setup-values button");
  if (button) void copySetupValue(button);
});
