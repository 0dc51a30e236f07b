/*
 * The router hides a covered screen with `display: none`, under which a virtual list measures its rows as empty, draws
 * all of them and loses its place. This keeps the screen's layout, and spares the browser from painting it.
 */
main [inert] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
