export { MascotGallery } from "./MascotGallery";
