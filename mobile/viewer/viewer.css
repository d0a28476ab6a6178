/* The app's own background shows through. Pages are paper in light and dark alike, so these colours do not change. */
html,
body,
main {
    height: 100%;
    margin: 0;
    overflow: hidden;
    -webkit-tap-highlight-color: transparent;
    -webkit-text-size-adjust: none;
    text-size-adjust: none;
}

main {
    overflow: auto scroll;
    overflow-anchor: none;
    overscroll-behavior: contain;
    touch-action: pan-x pan-y;
    outline: none;
    scrollbar-width: thin;
    scrollbar-color: #8a8a8a transparent;
}

main > div {
    position: relative;
}

section {
    position: absolute;
    overflow: clip;
    background: #fff;
    box-shadow: 0 1px 4px rgb(0 0 0 / 0.22);
}

section::before {
    /* The second form hides the note from screen readers. Safari before 17.4 knows only the first. */
    content: attr(data-note);
    content: attr(data-note) / '';
    position: absolute;
    inset: 0;
    display: grid;
    place-items: center;
    color: #6a6a6a;
    font: 600 18px system-ui;
}

canvas,
mark,
button {
    position: absolute;
}

mark,
button {
    /* Marks grow with the page. */
    --bleed: calc(var(--text-scale) * 3px);
    box-sizing: content-box;
    margin: calc(var(--bleed) / -2) calc(var(--bleed) * -1);
    padding: calc(var(--bleed) / 2) var(--bleed);
    border: 0;
    border-radius: var(--bleed);
    background: none;
}

mark {
    background: #ffe566;
    mix-blend-mode: multiply;
    pointer-events: none;
}

mark.current {
    background: #ffb02e;
    outline: max(1px, calc(var(--bleed) / 2)) solid #b45309;
}

button {
    cursor: pointer;
}

.part {
    background: rgb(141 27 61 / 0.13);
    box-shadow: inset 0 calc(max(1px, var(--bleed) / 2) * -1) #8d1b3d;
}

.callout {
    margin: calc(var(--bleed) * -1) calc(var(--bleed) * -2);
    padding: var(--bleed) calc(var(--bleed) * 2);
    border-radius: 999px;
    background: rgb(141 27 61 / 0.13);
    box-shadow: 0 0 0 max(1px, calc(var(--bleed) / 2)) rgb(141 27 61 / 0.75);
}

/* The ring keeps its size at any zoom, so that the eye finds it on a whole page. */
button[aria-current] {
    z-index: 1;
    background: rgb(255 176 46 / 0.4);
    box-shadow:
        0 0 0 3px #b45309,
        0 0 0 10px rgb(255 176 46 / 0.45);
}

@media (prefers-reduced-motion: no-preference) {
    button[aria-current] {
        animation: close-in 500ms ease-out;
    }
}

@keyframes close-in {
    from {
        box-shadow:
            0 0 0 3px #b45309,
            0 0 0 48px rgb(255 176 46 / 0.3);
    }
}

/* pdf.js places each run of text and sets these variables; the rules that use them are the embedder's. */
.text {
    position: absolute;
    width: 1000px;
    transform: scale(var(--text-scale));
    transform-origin: 0 0;
    line-height: 1;
    forced-color-adjust: none;
}

.text > div {
    --scale-round-x: 1px;
    --scale-round-y: 1px;
    position: absolute;
    transform-origin: 0 0;
}

.text [data-main-rotation='90'] {
    transform: rotate(90deg) translateY(-100%);
}

.text [data-main-rotation='180'] {
    transform: rotate(180deg) translate(-100%, -100%);
}

.text [data-main-rotation='270'] {
    transform: rotate(270deg) translateX(-100%);
}

.text :is(span, br) {
    position: absolute;
    color: transparent;
    white-space: pre;
    font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
    transform-origin: 0 0;
}

.text ::selection {
    background: rgb(29 78 216 / 0.25);
}

/* pdf.js measures text on this. */
.hiddenCanvasElement {
    display: none;
}
