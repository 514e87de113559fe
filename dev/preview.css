aside {
  display: none;
}

/* A wide window shows the app at phone size beside the panel. */
@media (min-width: 820px) {
  body {
    background: #d8dce3;
  }

  /* The app root and each modal are children of body. The transform confines their fixed layers. */
  body > div,
  #root {
    position: fixed;
    top: 50%;
    left: calc(50% - 390px);
    width: 390px;
    height: min(844px, 100vh - 32px);
    overflow: clip;
    border-radius: 28px;
    transform: translateY(-50%);
  }

  body > div:empty {
    display: none;
  }

  aside {
    position: fixed;
    top: 50%;
    left: calc(50% + 32px);
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: 358px;
    max-height: min(844px, 100vh - 32px);
    overflow-y: auto;
    color: #111827;
    font:
      14px/1.4 system-ui,
      sans-serif;
    transform: translateY(-50%);
  }

  aside section {
    display: flex;
    flex-direction: column;
    gap: 6px;
    padding: 12px 16px;
    border-radius: 16px;
    background: #fff;
  }

  /* Takes the height that the other sections leave, and scrolls its list. */
  aside .reminders:has(li) {
    min-height: 180px;
  }

  aside ul {
    margin: 0;
    padding: 0;
    overflow-y: auto;
    list-style: none;
  }

  aside li {
    padding: 8px 0;
    border-top: 1px solid #e5e7eb;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  aside li small {
    display: block;
    color: #59616e;
  }

  aside li button {
    margin: 6px 6px 0 0;
    padding: 3px 6px;
    font-size: 13px;
  }

  aside h2,
  aside p {
    margin: 0;
    font-size: 14px;
  }

  aside button,
  aside select,
  aside textarea {
    padding: 6px 10px;
    border: 1px solid #858d9a;
    border-radius: 8px;
    background: #f3f4f6;
    font: inherit;
  }
}

/* A transparent browser input over the app's own date or time button. */
.date-time-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
