package planning

import (
	"context"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// GetPlanningStatus returns what the planning's banners and its first-run checklist show.
func (s *Service) GetPlanningStatus(ctx context.Context, actor model.Actor) (contract.PlanningStatus, error) {
	return database.FindOne[contract.PlanningStatus](s.db.WithContext(ctx).Table("companies").Where("id = ?", actor.CompanyID).Select(`
		(SELECT count(*) FROM assignments WHERE company_id = companies.id AND ?) AS overdue_count,
		(SELECT count(*) FROM assignments WHERE company_id = companies.id AND ?) AS replan_count,
		'' NOT IN (street, postcode, city, vat_number, coc_number, iban) AS has_company_details,
		EXISTS (SELECT FROM relations WHERE company_id = companies.id) AS has_relations,
		EXISTS (SELECT FROM assignments WHERE company_id = companies.id) AS has_assignments`,
		buildOverdueCondition(calendar.GetToday(s.clock)), replanCondition), "company")
}
