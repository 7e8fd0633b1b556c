package planning

import (
	"context"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// GetSetupProgress reports which steps of the first-run checklist the company has taken.
func (s *Service) GetSetupProgress(ctx context.Context, actor model.Actor) (contract.SetupProgress, error) {
	return database.FindOne[contract.SetupProgress](s.db.WithContext(ctx).Table("companies").Where("id = ?", actor.CompanyID).Select(`
		'' NOT IN (street, postcode, city, vat_number, coc_number, iban) AS has_company_details,
		EXISTS (SELECT FROM relations WHERE company_id = companies.id) AS has_relations,
		EXISTS (SELECT FROM assignments WHERE company_id = companies.id) AS has_assignments`), "company")
}
