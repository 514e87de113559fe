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
    display: grid;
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
    display: grid;
    gap: 8px;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }

  aside h2,
  aside p {
    margin: 0;
    font-size: 14px;
  }

  aside button,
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
