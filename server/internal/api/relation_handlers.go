package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) ListRelations(ctx context.Context, request contract.ListRelationsRequestObject) (contract.ListRelationsResponseObject, error) {
	relations, err := h.Relations.ListRelations(ctx, getActor(ctx), request.Params)
	return contract.ListRelations200JSONResponse(relations), err
}

func (h handlers) CreateRelation(ctx context.Context, request contract.CreateRelationRequestObject) (contract.CreateRelationResponseObject, error) {
	relation, err := h.Relations.CreateRelation(ctx, getActor(ctx), *request.Body)
	return contract.CreateRelation201JSONResponse(relation), err
}

func (h handlers) GetRelation(ctx context.Context, request contract.GetRelationRequestObject) (contract.GetRelationResponseObject, error) {
	relation, err := h.Relations.GetRelation(ctx, getActor(ctx), request.RelationID)
	return contract.GetRelation200JSONResponse(relation), err
}

func (h handlers) UpdateRelation(ctx context.Context, request contract.UpdateRelationRequestObject) (contract.UpdateRelationResponseObject, error) {
	relation, err := h.Relations.UpdateRelation(ctx, getActor(ctx), request.RelationID, *request.Body)
	return contract.UpdateRelation200JSONResponse(relation), err
}

func (h handlers) DeleteRelation(ctx context.Context, request contract.DeleteRelationRequestObject) (contract.DeleteRelationResponseObject, error) {
	relation, err := h.Relations.DeleteRelation(ctx, getActor(ctx), request.RelationID)
	return contract.DeleteRelation200JSONResponse(relation), err
}

func (h handlers) CountRelations(ctx context.Context, _ contract.CountRelationsRequestObject) (contract.CountRelationsResponseObject, error) {
	counts, err := h.Relations.CountRelations(ctx, getActor(ctx))
	return contract.CountRelations200JSONResponse(counts), err
}

func (h handlers) GetRelationSummary(ctx context.Context, request contract.GetRelationSummaryRequestObject) (contract.GetRelationSummaryResponseObject, error) {
	summary, err := h.Relations.GetRelationSummary(ctx, getActor(ctx), request.RelationID)
	return contract.GetRelationSummary200JSONResponse(summary), err
}

func (h handlers) ListObjects(ctx context.Context, request contract.ListObjectsRequestObject) (contract.ListObjectsResponseObject, error) {
	objects, err := h.Relations.ListObjects(ctx, getActor(ctx), request.Params.RelationID)
	return contract.ListObjects200JSONResponse(objects), err
}

func (h handlers) CreateObject(ctx context.Context, request contract.CreateObjectRequestObject) (contract.CreateObjectResponseObject, error) {
	object, err := h.Relations.CreateObject(ctx, getActor(ctx), *request.Body)
	return contract.CreateObject201JSONResponse(object), err
}

func (h handlers) GetObject(ctx context.Context, request contract.GetObjectRequestObject) (contract.GetObjectResponseObject, error) {
	object, err := h.Relations.GetObject(ctx, getActor(ctx), request.ObjectID)
	return contract.GetObject200JSONResponse(object), err
}

func (h handlers) UpdateObject(ctx context.Context, request contract.UpdateObjectRequestObject) (contract.UpdateObjectResponseObject, error) {
	object, err := h.Relations.UpdateObject(ctx, getActor(ctx), request.ObjectID, *request.Body)
	return contract.UpdateObject200JSONResponse(object), err
}

func (h handlers) DeleteObject(ctx context.Context, request contract.DeleteObjectRequestObject) (contract.DeleteObjectResponseObject, error) {
	object, err := h.Relations.DeleteObject(ctx, getActor(ctx), request.ObjectID)
	return contract.DeleteObject200JSONResponse(object), err
}

func (h handlers) ListObjectVisits(ctx context.Context, request contract.ListObjectVisitsRequestObject) (contract.ListObjectVisitsResponseObject, error) {
	visits, err := h.Relations.ListObjectVisits(ctx, getActor(ctx), request.ObjectID, request.Params)
	return contract.ListObjectVisits200JSONResponse(visits), err
}

func (h handlers) CreateOrder(ctx context.Context, request contract.CreateOrderRequestObject) (contract.CreateOrderResponseObject, error) {
	order, err := h.Relations.CreateOrder(ctx, getActor(ctx), *request.Body)
	return contract.CreateOrder201JSONResponse(order), err
}

func (h handlers) GetOrder(ctx context.Context, request contract.GetOrderRequestObject) (contract.GetOrderResponseObject, error) {
	order, err := h.Relations.GetOrder(ctx, getActor(ctx), request.OrderID)
	return contract.GetOrder200JSONResponse(order), err
}

func (h handlers) UpdateOrder(ctx context.Context, request contract.UpdateOrderRequestObject) (contract.UpdateOrderResponseObject, error) {
	order, err := h.Relations.UpdateOrder(ctx, getActor(ctx), request.OrderID, *request.Body)
	return contract.UpdateOrder200JSONResponse(order), err
}

func (h handlers) DeleteOrder(ctx context.Context, request contract.DeleteOrderRequestObject) (contract.DeleteOrderResponseObject, error) {
	order, err := h.Relations.DeleteOrder(ctx, getActor(ctx), request.OrderID)
	return contract.DeleteOrder200JSONResponse(order), err
}
