#demo-panel {
  position: fixed;
  top: 50%;
  left: 0;
  z-index: 1000;
  display: flex;
  align-items: center;
  transform: translateY(-50%);
  color: #f2eeff;
  font:
    12px/16px system-ui,
    sans-serif;
  pointer-events: none;
}

#demo-panel > * {
  pointer-events: auto;
}

#demo-panel .controls {
  box-sizing: border-box;
  width: 292px;
  max-height: 96vh;
  padding: 4px 12px 12px;
  overflow-y: auto;
  border-radius: 0 12px 12px 0;
  background: #241d3a;
  box-shadow: 0 4px 24px #0009;
}

#demo-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  margin: 8px 0 0;
  padding: 0;
  border: 0;
}

#demo-panel legend {
  padding: 0 0 3px;
  color: #c3b8e6;
}

#demo-panel button {
  flex-grow: 1;
  padding: 7px 6px;
  border: 0;
  border-radius: 6px;
  background: #3d3360;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#demo-panel button:disabled {
  opacity: 0.5;
  cursor: default;
}

#demo-panel button[aria-pressed='true'] {
  background: #d9ccff;
  color: #241d3a;
}

#demo-panel .logins button {
  display: flex;
  justify-content: space-between;
  width: 100%;
}

/* Narrower than the app's margins, so that it covers no control. */
#demo-panel .tab {
  width: 11px;
  padding: 10px 0;
  border-radius: 0 6px 6px 0;
  background: #6244c5;
  font:
    700 9px/11px system-ui,
    sans-serif;
  writing-mode: vertical-rl;
}

/* On a wide screen the app's own panels stand at the left. */
@media (min-width: 700px) {
  #demo-panel {
    right: 0;
    left: auto;
    flex-direction: row-reverse;
  }

  #demo-panel .controls {
    border-radius: 12px 0 0 12px;
  }

  #demo-panel .tab {
    width: 16px;
    border-radius: 6px 0 0 6px;
    font-size: 12px;
    line-height: 16px;
  }
}
