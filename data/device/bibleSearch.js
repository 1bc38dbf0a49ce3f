export {searchBible} from '../../logic/search/search';
