const POLL_INTERVAL_MS = 2000;

const timeFormat = new Intl.DateTimeFormat("en-GB", {
  day: "numeric",
  month: "short",
  hour: "2-digit",
  minute: "2-digit",
});

/**
 * Keeps the list in `panel` equal to the result of `fetchItems`. `fillRow` receives an item and
 * the fields of a copy of the panel's template.
 */
export function startListPolling(panel, { fetchItems, getKey, fillRow }) {
  const list = panel.querySelector(".polled-list");
  let renderedKeys;

  function createRow(item) {
    const row = panel.querySelector("template").content.cloneNode(true);
    fillRow(item, getFields(row));
    return row;
  }

  async function refreshList() {
    try {
      const items = await fetchItems();
      // Rendering only after a change preserves the focus and the scroll position.
      const keys = items.map(getKey).join();
      if (keys !== renderedKeys) {
        list.querySelector("ul").replaceChildren(...items.map(createRow));
        renderedKeys = keys;
      }
      list.dataset.state = items.length > 0 ? "filled" : "empty";
    } catch (error) {
      list.querySelector(".list-error").textContent = `${error.message} Retrying…`;
      list.dataset.state = "error";
    }
    setTimeout(refreshList, POLL_INTERVAL_MS);
  }

  refreshList();
}

/** Returns the descendants of `root` by their data-field attribute. */
export function getFields(root) {
  const elements = [...root.querySelectorAll("[data-field]")];
  return Object.fromEntries(elements.map((element) => [element.dataset.field, element]));
}

export function formatTime(isoTime) {
  return timeFormat.format(new Date(isoTime));
}
