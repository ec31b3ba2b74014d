.desk {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 32px;
  background: #2e2e2e;
}
.phone {
  display: flex;
  flex: none;
  width: 412px;
  height: min(915px, 100%);
  overflow: hidden;
  background: #000;
}
.phone * {
  scrollbar-width: thin;
  scrollbar-color: #808080 transparent;
}
.lens {
  flex: 1;
  padding: 8px;
  text-align: center;
  color: #ddd;
  background: #22303c;
  font:
    12px system-ui,
    sans-serif;
}
.panel {
  width: 420px;
  max-height: 100%;
  overflow-y: auto;
  color: #eee;
  color-scheme: dark;
  background: #2e2e2e;
  font:
    13px system-ui,
    sans-serif;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin: 8px 0;
  border: 0;
  border-top: 1px solid #666;
}
.panel legend {
  font-weight: 600;
}
.panel label,
.panel .line {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel .line {
  width: 100%;
}
.panel .line label {
  width: 200px;
  justify-content: space-between;
}
.panel input:not([type]) {
  width: 80px;
}
.panel select {
  max-width: 160px;
}
.panel small,
.panel output {
  color: #bbb;
}
.panel output {
  display: block;
  min-height: 1.3em;
  padding: 0 10px;
}
.panel-tab {
  display: none;
}

@media (max-width: 899px) {
  .phone {
    width: 100%;
    height: 100%;
  }
  .panel {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    width: auto;
    max-height: 50%;
  }
  .panel:not(.open) {
    display: none;
  }
  .panel-tab {
    display: block;
    position: fixed;
    top: 35%;
    right: 0;
    z-index: 1;
    width: 24px;
    height: 48px;
    border: 0;
    border-right: 3px solid #808080;
    background: none;
  }
}
