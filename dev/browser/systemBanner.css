button.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  max-width: 420px;
  margin-inline: auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: Canvas;
  color: CanvasText;
  color-scheme: light dark;
  box-shadow: 0 4px 24px rgb(0 0 0 / 40%);
  font: 14px system-ui;
  text-align: left;
  white-space: pre-wrap;
}
