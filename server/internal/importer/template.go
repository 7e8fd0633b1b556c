package importer

import (
	"context"
	"slices"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

var (
	relationSheetName = translation{"Relaties", "Relations"}
	additionSheetName = translation{"Extra objecten en orders", "More objects and orders"}
	guideSheetName    = translation{"Uitleg", "Guide"}

	guideHeaders        = []translation{{"Kolom", "Column"}, {"Uitleg", "Explanation"}}
	relationExplanation = translation{
		"Eén rij per klant of opdrachtgever. Alleen naam, straat, postcode en plaats zijn verplicht; kolommen die je niet gebruikt mag je leeg laten of verwijderen.",
		"One row per customer or client. Only name, street, postcode and city are required; leave the other columns empty or delete them.",
	}
	additionExplanation = translation{
		"Eén rij per extra object of order, met de naam en postcode van een relatie op het eerste blad. Orders van één object met dezelfde planning worden samen één bezoek.",
		"One row per further object or order, with the name and postcode of a relation on the first sheet. Orders of one object with the same schedule become one visit.",
	}
)

// templateRow fills one data row of the template.
type templateRow func(formatter rowFormatter)

// RenderTemplate returns the empty import workbook.
func (s *Service) RenderTemplate(ctx context.Context, actor model.Actor, requestedLanguage *contract.Language) ([]byte, error) {
	language, err := findLanguage(s.db.WithContext(ctx), actor, requestedLanguage)
	if err != nil {
		return nil, err
	}
	return renderTemplate(nil, nil, language)
}

func renderTemplate(relationRows, additionRows []templateRow, language contract.Language) ([]byte, error) {
	guideRows := [][]string{
		{relationSheetName.translate(language), relationExplanation.translate(language)},
		{additionSheetName.translate(language), additionExplanation.translate(language)},
		{},
	}
	var relationColumns, additionColumns []column
	for _, definition := range columnDefinitions {
		if !definition.isInTemplate() {
			continue
		}
		guideRows = append(guideRows, []string{definition.header.translate(language), definition.explanation.translate(language)})
		relationColumns = append(relationColumns, definition.column)
		if definition.entity != entityRelation || slices.Contains(customerKeyColumns, definition.column) {
			additionColumns = append(additionColumns, definition.column)
		}
	}
	return renderWorkbook([]outputSheet{
		buildDataSheet(relationSheetName, relationColumns, relationRows, language),
		buildDataSheet(additionSheetName, additionColumns, additionRows, language),
		{
			name:             guideSheetName.translate(language),
			header:           []string{guideHeaders[0].translate(language), guideHeaders[1].translate(language)},
			rows:             wrapRows(guideRows),
			wideColumnNumber: 2,
		},
	})
}

func buildDataSheet(name translation, columns []column, rows []templateRow, language contract.Language) outputSheet {
	indexByColumn := map[column]int{}
	for index, source := range columns {
		indexByColumn[source] = index
	}
	output := outputSheet{name: name.translate(language), header: listHeaders(columns, language)}
	for _, fillRow := range rows {
		output.rows = append(output.rows, func() []string {
			cells := make([]string, len(columns))
			fillRow(rowFormatter{language: language, indexByColumn: indexByColumn, cells: cells})
			return cells
		})
	}
	return output
}

func listHeaders(columns []column, language contract.Language) []string {
	headers := make([]string, len(columns))
	for index, source := range columns {
		headers[index] = definitionByColumn[source].header.translate(language)
	}
	return headers
}
