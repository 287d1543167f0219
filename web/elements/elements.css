/* React Native's defaults. `:where` lets any other rule win over them. */
:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  position: relative;
  z-index: 0;
  text-align: start;
}
:where(.text) {
  display: inline;
  min-width: 0;
  overflow-wrap: break-word;
}
:where(:not(.text) > .text) {
  position: relative;
  white-space: pre-wrap;
}
:where(.pressable:not(:disabled)) {
  cursor: pointer;
}
:where(.view.pressable) {
  touch-action: manipulation;
}
:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}
.selectable {
  -webkit-user-select: text;
  user-select: text;
}
.unselectable {
  -webkit-user-select: none;
  user-select: none;
}
.events-none,
.events-box-none {
  pointer-events: none;
}
:where(.events-box-none) > * {
  pointer-events: auto;
}
