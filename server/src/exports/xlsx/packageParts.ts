/** The parts of a workbook with one sheet, other than the sheet itself (ECMA-376, SpreadsheetML). */
import { escapeText } from './sheetXml';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MEDIA_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const CONTENT_TYPES_XML = `${XML_DECLARATION}
<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  <Override PartName="/xl/workbook.xml" ContentType="${MEDIA_TYPE_PREFIX}.sheet.main+xml"/>
  <Override PartName="/xl/styles.xml" ContentType="${MEDIA_TYPE_PREFIX}.styles+xml"/>
  <Override PartName="/${SHEET_PATH}" ContentType="${MEDIA_TYPE_PREFIX}.worksheet+xml"/>
</Types>`;

const PACKAGE_RELATIONSHIPS_XML = `${XML_DECLARATION}
<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
  <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
</Relationships>`;

const WORKBOOK_RELATIONSHIPS_XML = `${XML_DECLARATION}
<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
  <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
  <Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
</Relationships>`;

/**
 * `cellXfs` lists the default style, then those of `styleIndexes`. The built-in formats are 49 for text,
 * 3 for `#,##0` and 4 for `#,##0.00`. The text format and `quotePrefix` keep a cell text when it is edited.
 */
const STYLES_XML = `${XML_DECLARATION}
<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="dd-mm-yyyy"/>
    <numFmt numFmtId="165" formatCode="dd-mm-yyyy hh:mm"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="3">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FFE3F6F1"/></patternFill></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="7">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" quotePrefix="1"/>
    <xf numFmtId="3" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Returns the XML of each part by its path. */
export function renderPackageParts(sheetName: string): Record<string, string> {
  return {
    '[Content_Types].xml': CONTENT_TYPES_XML,
    '_rels/.rels': PACKAGE_RELATIONSHIPS_XML,
    'xl/workbook.xml': `${XML_DECLARATION}
<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
  <bookViews><workbookView/></bookViews>
  <sheets><sheet name="${escapeText(sheetName)}" sheetId="1" r:id="rId1"/></sheets>
</workbook>`,
    'xl/_rels/workbook.xml.rels': WORKBOOK_RELATIONSHIPS_XML,
    'xl/styles.xml': STYLES_XML,
  };
}
