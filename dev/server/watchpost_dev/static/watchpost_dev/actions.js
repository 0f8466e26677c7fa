const TOAST_DURATION_MS = 6000;

const toast = document.querySelector("#toast");
let toastTimer;

/** Runs `action` on a click, and shows the text that it resolves with, or its error. */
export function bindAction(button, action) {
  button.addEventListener("click", async () => {
    // Unlike `disabled`, aria-busy keeps the keyboard focus on the button.
    if (button.ariaBusy === "true") {
      return;
    }
    button.ariaBusy = "true";
    try {
      showToast(await action(), "success");
    } catch (error) {
      showToast(error.message, "failure");
    } finally {
      button.ariaBusy = "false";
    }
  });
}

function showToast(text, tone) {
  toast.textContent = text;
  toast.dataset.tone = tone;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}
